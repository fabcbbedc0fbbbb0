_version: 2
join.language_name:
  en: English
  pt-BR: Português
join.title:
  en: Your cleanings are on Virada
  pt-BR: Suas limpezas estão no Virada
join.subtitle:
  en: Your schedule, checklists and pay in one free app. No account needed.
  pt-BR: Agenda, checklists e pagamentos em um app grátis. Sem criar conta.
join.open_app:
  en: Open the app
  pt-BR: Abrir o app
join.install_heading:
  en: Don’t have the app yet?
  pt-BR: Ainda não tem o app?
join.install_step:
  en: Install Virada on your phone.
  pt-BR: Instale o Virada no seu celular.
join.reopen_step:
  en: Tap your link again, or copy it and paste it in the app.
  pt-BR: Toque no link de novo, ou copie e cole no app.
join.copy_link:
  en: Copy link
  pt-BR: Copiar link
join.copied:
  en: Link copied
  pt-BR: Link copiado
join.copy_failed:
  en: "Press and hold the link to copy it:"
  pt-BR: "Toque e segure o link para copiar:"
join.privacy:
  en: This link is just for you. Please don’t share it.
  pt-BR: Este link é só seu. Não passe para ninguém.
join.incomplete_title:
  en: This link is incomplete
  pt-BR: Este link está incompleto
join.incomplete_body:
  en: Ask your owner for a new link.
  pt-BR: Peça um novo link ao proprietário.
