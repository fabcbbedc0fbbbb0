_version: 2
accounts.password_reset.subject:
  en: Your Virada password reset code
  pt-BR: Seu código para redefinir a senha do Virada
accounts.password_reset.heading:
  en: Choose a new password
  pt-BR: Escolha uma nova senha
accounts.password_reset.instructions:
  en: Enter this code in the Virada app. It works once and expires in %{minutes} minutes.
  pt-BR: Digite este código no app Virada. Ele vale por %{minutes} minutos e só funciona uma vez.
accounts.password_reset.footer:
  en: Didn't ask for this? Ignore this email, and your password stays the same.
  pt-BR: Não foi você que pediu? É só ignorar este e-mail, e sua senha continua a mesma.
