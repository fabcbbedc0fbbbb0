import { simpleParser } from "mailparser";
import { once } from "node:events";
import { SMTPServer } from "smtp-server";

/** A mock SMTP server on loopback that keeps each message in `emails`. */
export const startSmtpServer = async ({ port, onEmail }) => {
  const emails = [];
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: async (stream, _session, callback) => {
      const { to, subject, text, html } = await simpleParser(stream);
      emails.push({ recipient: to.text, subject, text, html });
      onEmail?.(emails.at(-1));
      callback();
    },
  });
  server.on("error", (error) => console.error(`mock SMTP server: ${error.message}`));
  const listener = server.listen(port, "127.0.0.1");
  await once(listener, "listening");
  return { emails, port: listener.address().port, close: () => server.close() };
};
