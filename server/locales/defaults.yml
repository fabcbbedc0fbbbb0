_version: 2

defaults.kitchen:
  en: Kitchen
  pt-BR: Cozinha
defaults.kitchen_dishes:
  en: Wash and put away the dishes
  pt-BR: Lavar e guardar a louça
defaults.kitchen_fridge:
  en: Empty and wipe the fridge
  pt-BR: Esvaziar e limpar a geladeira
defaults.kitchen_stove:
  en: Clean the stove and microwave
  pt-BR: Limpar o fogão e o micro-ondas
defaults.kitchen_counters:
  en: Wipe the counters and sink
  pt-BR: Limpar as bancadas e a pia
defaults.kitchen_trash:
  en: Take out the trash
  pt-BR: Tirar o lixo

defaults.bathroom:
  en: Bathroom
  pt-BR: Banheiro
defaults.bathroom_toilet:
  en: Scrub the toilet
  pt-BR: Lavar o vaso sanitário
defaults.bathroom_shower:
  en: Clean the shower and drain
  pt-BR: Limpar o box e o ralo
defaults.bathroom_mirror:
  en: Wipe the sink and mirror
  pt-BR: Limpar a pia e o espelho
defaults.bathroom_towels:
  en: Put out fresh towels
  pt-BR: Colocar toalhas limpas
defaults.bathroom_restock:
  en: Restock toilet paper and soap
  pt-BR: Repor papel higiênico e sabonete

defaults.bedroom:
  en: Bedroom
  pt-BR: Quarto
defaults.bedroom_sheets:
  en: Change the sheets
  pt-BR: Trocar a roupa de cama
defaults.bedroom_belongings:
  en: Look for things guests left behind
  pt-BR: Ver se os hóspedes esqueceram algo
defaults.bedroom_dust:
  en: Dust the furniture
  pt-BR: Tirar o pó dos móveis
defaults.bedroom_floor:
  en: Vacuum, under the bed too
  pt-BR: Aspirar, inclusive embaixo da cama

defaults.living_room:
  en: Living room
  pt-BR: Sala
defaults.living_room_sofa:
  en: Tidy the sofa and cushions
  pt-BR: Arrumar o sofá e as almofadas
defaults.living_room_tables:
  en: Wipe the tables and remotes
  pt-BR: Limpar as mesas e os controles
defaults.living_room_floor:
  en: Vacuum and mop the floor
  pt-BR: Aspirar e passar pano no chão

defaults.outside:
  en: Outside
  pt-BR: Área externa
defaults.outside_entrance:
  en: Sweep the entrance
  pt-BR: Varrer a entrada
defaults.outside_furniture:
  en: Wipe the outdoor furniture
  pt-BR: Limpar os móveis de fora
defaults.outside_locks:
  en: Lock the doors and windows
  pt-BR: Trancar as portas e as janelas

defaults.toilet_paper:
  en: Toilet paper
  pt-BR: Papel higiênico
defaults.paper_towels:
  en: Paper towels
  pt-BR: Papel-toalha
defaults.trash_bags:
  en: Trash bags
  pt-BR: Sacos de lixo
defaults.dish_soap:
  en: Dish soap
  pt-BR: Detergente
defaults.hand_soap:
  en: Hand soap
  pt-BR: Sabonete
defaults.shampoo:
  en: Shampoo
  pt-BR: Xampu
defaults.sponges:
  en: Sponges
  pt-BR: Esponjas
defaults.laundry_detergent:
  en: Laundry detergent
  pt-BR: Sabão para roupa
defaults.coffee:
  en: Coffee
  pt-BR: Café
defaults.light_bulbs:
  en: Light bulbs
  pt-BR: Lâmpadas
defaults.batteries:
  en: Batteries
  pt-BR: Pilhas
defaults.all_purpose_cleaner:
  en: All-purpose cleaner
  pt-BR: Multiuso
