import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Accepts mail on a free loopback port and keeps it in `messages`, oldest first, parsed by mailparser. */
export async function startSmtpSink() {
  const messages = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    // The library's built-in certificate has expired.
    disabledCommands: ['STARTTLS'],
    onData(stream, _session, done) {
      simpleParser(stream).then((message) => {
        messages.push(message);
        done();
      }, done);
    },
  });
  // A client that resets its connection raises this event.
  server.on('error', () => {});
  const socketServer = server.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${socketServer.address().port}`,
    messages,
    findLatestMessage: (email) => messages.findLast((message) => message.to.text === email),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
