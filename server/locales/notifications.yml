_version: 2

# For the cleaner
notifications.booked.title:
  en: "New cleaning"
  pt-BR: "Nova limpeza"
notifications.booked.body:
  en: "%{house}, %{date}, from %{time}."
  pt-BR: "%{house}, %{date}, a partir das %{time}."
notifications.moved.title:
  en: "Cleaning moved"
  pt-BR: "Limpeza remarcada"
notifications.moved.body:
  en: "%{house}: now on %{date}, from %{time}."
  pt-BR: "%{house}: mudou para %{date}, a partir das %{time}."
notifications.checkin_moved.title:
  en: "Check-in time changed"
  pt-BR: "Mudou o horário de entrada"
notifications.checkin_moved.body:
  en: "%{house}, %{date}, still from %{time}."
  pt-BR: "%{house}, %{date}, continua a partir das %{time}."
notifications.cancelled.title:
  en: "Cleaning cancelled"
  pt-BR: "Limpeza cancelada"
notifications.cancelled.body:
  en: "%{house}, %{date}. You don't need to go."
  pt-BR: "%{house}, %{date}. Você não precisa ir."
notifications.reminder.title:
  en: "Cleaning tomorrow"
  pt-BR: "Amanhã tem limpeza"
notifications.reminder.body:
  en: "%{house}, %{date}, from %{time}."
  pt-BR: "%{house}, %{date}, a partir das %{time}."
notifications.same_day.title:
  en: "Now a same-day turnover"
  pt-BR: "Entra hóspede no mesmo dia"
notifications.same_day.body:
  en: "%{house}, %{date}. Checkout is at %{time}."
  pt-BR: "%{house}, %{date}. A saída é às %{time}."
notifications.payment.title:
  en: "Payment recorded"
  pt-BR: "Pagamento registrado"
notifications.payment.body:
  en: "%{actor} marked %{amount} as paid to you."
  pt-BR: "%{actor} registrou um pagamento de %{amount} para você."
notifications.purchase_approved.title:
  en: "Purchase approved"
  pt-BR: "Compra aprovada"
notifications.purchase_approved.body:
  en: "%{actor} approved your %{amount} purchase: %{text}"
  pt-BR: "%{actor} aprovou sua compra de %{amount}: %{text}"
notifications.purchase_rejected.title:
  en: "Purchase not approved"
  pt-BR: "Compra não aprovada"
notifications.purchase_rejected.body:
  en: "%{actor} didn't approve your %{amount} purchase: %{text}"
  pt-BR: "%{actor} não aprovou sua compra de %{amount}: %{text}"
notifications.purchase_reopened.title:
  en: "Purchase back in review"
  pt-BR: "Compra em análise de novo"
notifications.purchase_reopened.body:
  en: "%{actor} is taking another look at your %{amount} purchase: %{text}"
  pt-BR: "%{actor} vai rever sua compra de %{amount}: %{text}"

# For both roles
notifications.message.title:
  en: "Message from %{actor}"
  pt-BR: "Mensagem de %{actor}"
notifications.message.body:
  en: "%{text}"
  pt-BR: "%{text}"

# For the owner
notifications.finished.title:
  en: "Cleaning finished"
  pt-BR: "Limpeza concluída"
notifications.finished.body:
  en: "%{house}, %{date}. %{actor} finished the cleaning."
  pt-BR: "%{house}, %{date}. %{actor} terminou a limpeza."
notifications.attention.title:
  en: "Needs your attention"
  pt-BR: "Precisa da sua atenção"
notifications.attention.body:
  en: "Something changed at one of your houses."
  pt-BR: "Algo mudou em uma das suas casas."
notifications.damage_reported.title:
  en: "Damage reported"
  pt-BR: "Aviso de dano"
notifications.damage_reported.body:
  en: "%{house}. %{actor} found damage: %{text}"
  pt-BR: "%{house}. %{actor} encontrou um dano: %{text}"
notifications.repair_reported.title:
  en: "Repair needed"
  pt-BR: "Precisa de conserto"
notifications.repair_reported.body:
  en: "%{house}. %{actor} found something to fix: %{text}"
  pt-BR: "%{house}. %{actor} viu algo para consertar: %{text}"
notifications.purchase_pending.title:
  en: "Purchase to approve"
  pt-BR: "Compra para aprovar"
notifications.purchase_pending.body:
  en: "%{actor} asks to be paid back %{amount}: %{text}"
  pt-BR: "%{actor} pediu reembolso de %{amount}: %{text}"
notifications.feed_failing.title:
  en: "Calendar not syncing"
  pt-BR: "Calendário sem atualizar"
notifications.feed_failing.body:
  en: "%{house}. The %{provider} calendar hasn't synced for 6 hours, so new bookings may be missing. Check its link."
  pt-BR: "%{house}. O calendário %{provider} não atualiza há 6 horas, então podem faltar reservas novas. Confira o link."
notifications.reservation_changed_during_cleaning.title:
  en: "Booking changed mid-cleaning"
  pt-BR: "Reserva mudou na limpeza"
notifications.reservation_changed_during_cleaning.body:
  en: "%{house}, %{date}. The booking was moved or removed after the cleaning started. The cleaning was kept."
  pt-BR: "%{house}, %{date}. A reserva mudou de data ou saiu do calendário depois que a limpeza começou. A limpeza foi mantida."
notifications.started_reservation_cancelled.title:
  en: "Stay cancelled after check-in"
  pt-BR: "Estadia cancelada no meio"
notifications.started_reservation_cancelled.body:
  en: "%{house}, %{date}. The stay was cancelled after it began. If guests were there, the house still needs a cleaning."
  pt-BR: "%{house}, %{date}. A estadia foi cancelada depois de começar. Se teve hóspede, a casa ainda precisa de limpeza."
notifications.range_extended.title:
  en: "Longer stay or new guest?"
  pt-BR: "Mais noites ou novo hóspede?"
notifications.range_extended.body:
  en: "%{house}, %{date}. A booked period got longer, and the calendar doesn't say if it's the same guest. A cleaning was added: cancel any you don't need."
  pt-BR: "%{house}, %{date}. Um período reservado aumentou, e o calendário não diz se é o mesmo hóspede. Entrou mais uma limpeza: cancele a que não precisar."
notifications.late_work.title:
  en: "Work arrived after a change"
  pt-BR: "Trabalho chegou após mudança"
notifications.late_work.body:
  en: "%{house}, %{date}. %{actor} sent work after this cleaning was cancelled or reassigned. It was saved."
  pt-BR: "%{house}, %{date}. %{actor} enviou o trabalho depois que a limpeza foi cancelada ou passada para outra pessoa. Ficou tudo salvo."
notifications.late_finish.title:
  en: "Finished after a change"
  pt-BR: "Concluída após mudança"
notifications.late_finish.body:
  en: "%{house}, %{date}. %{actor} finished a cleaning that had been cancelled or reassigned. No fee was added, but you can pay for it anyway."
  pt-BR: "%{house}, %{date}. %{actor} terminou uma limpeza que tinha sido cancelada ou passada para outra pessoa. O valor não entrou no saldo, mas você pode pagar mesmo assim."
notifications.declined.title:
  en: "Cleaning declined"
  pt-BR: "Limpeza recusada"
notifications.declined.body:
  en: "%{house}, %{date}. %{actor} can't make it."
  pt-BR: "%{house}, %{date}. %{actor} não pode ir."
notifications.unassigned.title:
  en: "Cleaning has no cleaner"
  pt-BR: "Limpeza sem faxineira"
notifications.unassigned.body:
  en: "%{house}, %{date}. Nobody with a working link is assigned."
  pt-BR: "%{house}, %{date}. Ninguém com link ativo está com essa limpeza."
notifications.undelivered.title:
  en: "Not on her phone yet"
  pt-BR: "Ainda não chegou no celular"
notifications.undelivered.body:
  en: "%{house}, %{date}. %{actor} hasn't received this cleaning yet."
  pt-BR: "%{house}, %{date}. %{actor} ainda não recebeu essa limpeza."
notifications.start_overdue.title:
  en: "Cleaning may not have started"
  pt-BR: "Limpeza pode não ter começado"
notifications.start_overdue.body:
  en: "%{house}, %{date}, with %{actor}. No start received."
  pt-BR: "%{house}, %{date}, com %{actor}. Não chegou aviso de início."
notifications.finish_overdue.title:
  en: "Cleaning may not be finished"
  pt-BR: "Limpeza pode não ter acabado"
notifications.finish_overdue.body:
  en: "%{house}, %{date}, with %{actor}. No finish received."
  pt-BR: "%{house}, %{date}, com %{actor}. Não chegou aviso de conclusão."

# Sentences that follow a body
notifications.details.previous_checkout:
  en: "It was %{instant}."
  pt-BR: "Antes era %{instant}."
notifications.details.next_checkin:
  en: "The next guest arrives %{instant}."
  pt-BR: "O próximo hóspede chega %{instant}."
notifications.details.last_seen:
  en: "Her phone was last online %{instant}."
  pt-BR: "O celular dela ficou online pela última vez %{instant}."
notifications.details.never_seen:
  en: "She hasn't opened Virada yet."
  pt-BR: "Ela ainda não abriu o Virada."

# The push that summarizes a batch
notifications.summary.title:
  en: "Your schedule changed"
  pt-BR: "Sua agenda mudou"
notifications.summary.booked_one:
  en: "1 new cleaning"
  pt-BR: "1 limpeza nova"
notifications.summary.booked_other:
  en: "%{count} new cleanings"
  pt-BR: "%{count} limpezas novas"
notifications.summary.moved_one:
  en: "1 cleaning moved"
  pt-BR: "1 limpeza remarcada"
notifications.summary.moved_other:
  en: "%{count} cleanings moved"
  pt-BR: "%{count} limpezas remarcadas"
notifications.summary.cancelled_one:
  en: "1 cleaning cancelled"
  pt-BR: "1 limpeza cancelada"
notifications.summary.cancelled_other:
  en: "%{count} cleanings cancelled"
  pt-BR: "%{count} limpezas canceladas"
notifications.summary.same_day_one:
  en: "1 cleaning is now same-day"
  pt-BR: "1 limpeza com entrada no mesmo dia"
notifications.summary.same_day_other:
  en: "%{count} cleanings are now same-day"
  pt-BR: "%{count} limpezas com entrada no mesmo dia"

# Email
notifications.email.next_step:
  en: "Open Virada on your phone to see more."
  pt-BR: "Abra o Virada no celular para ver mais."
notifications.email.footer:
  en: "You get this email when you ask for it, or when a push notification can't reach your phone. Choose your alerts in the app, under Settings."
  pt-BR: "Você recebe este e-mail quando pede, ou quando a notificação não chega no seu celular. Escolha seus avisos no app, em Ajustes."
