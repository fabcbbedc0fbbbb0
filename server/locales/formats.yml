_version: 2

# Dates and times. formats.time is a strftime pattern.
formats.time:
  en: "%-I:%M %p"
  pt-BR: "%H:%M"
formats.date:
  en: "%{weekday}, %{month} %{day}"
  pt-BR: "%{weekday}, %{day} de %{month}"
formats.date_with_year:
  en: "%{weekday}, %{month} %{day}, %{year}"
  pt-BR: "%{weekday}, %{day} de %{month} de %{year}"
formats.at_time:
  en: "at %{time}"
  pt-BR: "às %{time}"
formats.on_date_at_time:
  en: "on %{month} %{day} at %{time}"
  pt-BR: "em %{day} de %{month}, às %{time}"
formats.weekday_1:
  en: "Monday"
  pt-BR: "segunda"
formats.weekday_2:
  en: "Tuesday"
  pt-BR: "terça"
formats.weekday_3:
  en: "Wednesday"
  pt-BR: "quarta"
formats.weekday_4:
  en: "Thursday"
  pt-BR: "quinta"
formats.weekday_5:
  en: "Friday"
  pt-BR: "sexta"
formats.weekday_6:
  en: "Saturday"
  pt-BR: "sábado"
formats.weekday_7:
  en: "Sunday"
  pt-BR: "domingo"
formats.month_1:
  en: "January"
  pt-BR: "janeiro"
formats.month_2:
  en: "February"
  pt-BR: "fevereiro"
formats.month_3:
  en: "March"
  pt-BR: "março"
formats.month_4:
  en: "April"
  pt-BR: "abril"
formats.month_5:
  en: "May"
  pt-BR: "maio"
formats.month_6:
  en: "June"
  pt-BR: "junho"
formats.month_7:
  en: "July"
  pt-BR: "julho"
formats.month_8:
  en: "August"
  pt-BR: "agosto"
formats.month_9:
  en: "September"
  pt-BR: "setembro"
formats.month_10:
  en: "October"
  pt-BR: "outubro"
formats.month_11:
  en: "November"
  pt-BR: "novembro"
formats.month_12:
  en: "December"
  pt-BR: "dezembro"

# Amounts
formats.amount:
  en: "%{currency} %{number}"
  pt-BR: "%{currency} %{number}"
formats.amount_usd:
  en: "$%{number}"
  pt-BR: "US$ %{number}"
formats.amount_brl:
  en: "R$%{number}"
  pt-BR: "R$ %{number}"
formats.amount_eur:
  en: "€%{number}"
  pt-BR: "€ %{number}"
formats.amount_gbp:
  en: "£%{number}"
  pt-BR: "£ %{number}"
