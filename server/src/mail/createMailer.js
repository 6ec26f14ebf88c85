import { Eta } from 'eta';
import nodemailer from 'nodemailer';
import { BadRequestError, ServiceUnavailableError } from '../common/errors.js';

// Below the app's request timeout, so that the user sees this server's error.
const SMTP_TIMEOUT_MS = 8000;

const templates = new Eta({ views: `${import.meta.dirname}/templates`, cache: true });

/**
 * @typedef {object} Message All fields are plain text.
 * @property {string} to
 * @property {string} locale
 * @property {string} subject
 * @property {string} heading
 * @property {string} introduction
 * @property {string} [code]
 * @property {{ label: string, url: string }} [action]
 * @property {string} footnote
 */

function renderText({ heading, introduction, code, action, footnote }) {
  const actionText = action && `${action.label}\n${action.url}`;
  return [heading, introduction, code, actionText, footnote].filter(Boolean).join('\n\n');
}

// 501 and 5.1.1 to 5.1.3 blame the address. Other refusals of a recipient, such as "relay denied", blame the set-up.
const isAddressRefusal = ({ command, response }) =>
  command === 'RCPT TO' && /^(501|5\d\d[ -]5\.1\.[1-3])\b/.test(response);

export const isMailOutage = (error) => error.code === 'mail_unavailable';

export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    /** @param {Message} message */
    async send(message) {
      try {
        await transport.sendMail({
          from: mailFrom,
          to: message.to,
          subject: message.subject,
          text: renderText(message),
          html: templates.render('message', message),
          attachments: [{ path: `${import.meta.dirname}/templates/logo.png`, cid: 'logo' }],
        });
      } catch (error) {
        if (isAddressRefusal(error))
          throw new BadRequestError('SMTP server refused email', { field: 'email' });
        throw new ServiceUnavailableError('SMTP server did not accept the message', {
          code: 'mail_unavailable',
          cause: error,
        });
      }
    },
  };
}
