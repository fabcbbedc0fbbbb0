_version: 2
notifications.booked.title:
  en: New cleaning
  pt-BR: Nova limpeza
