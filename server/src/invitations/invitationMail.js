import { findUser } from '../account/userRepository.js';
import { getTranslator } from '../common/translations.js';

/** Writes in the recipient's language if they have an account, else in the inviter's. */
export async function sendInvitationMail({ database, mailer }, { inviter, registry, email }) {
  const { locale } = (await findUser(database, { email })) ?? inviter;
  const t = getTranslator(locale, 'invitationMail');
  const inviterName = inviter.displayName ?? inviter.email;
  await mailer.send({
    to: email,
    locale,
    subject: t('subject', { inviterName }),
    heading: t('heading', { title: registry.title }),
    introduction: t('introduction', { inviterEmail: inviter.email, email }),
    footnote: t('footnote'),
  });
}
