import { splitSegments } from './productName.js';

const CHALLENGE_SELECTOR = [
  'form[action*=validateCaptcha]',
  '#challenge-form',
  '#px-captcha',
  'iframe[src*="captcha-delivery"]',
  'script[src*="captcha-delivery"]',
  'iframe[src*=_Incapsula_Resource]',
].join(', ');

const ROBOT_CHECK_PHRASES = [
  'just a moment|one moment, please|un instant|attention required|pardon our interruption',
  'access (to this page has been )?denied|accès (refusé|bloqué|interdit)|zugriff verweigert',
  '(ro)?bot (check|verification|or human)|are you (a )?(robot|human)|êtes-vous un (robot|humain)',
  '(please )?verify(ing)? (that )?you are (a )?human|checking your browser.*|(re|h)?captcha',
  '(human|security) (check(point)?|verification)|vérification (de sécurité|humaine)',
  'request (rejected|blocked|unsuccessful.*)|(you have been )?blocked|too many requests',
  '(please )?enable (javascript|js|cookies).*|javascript is (disabled|required)',
];

const ERROR_PHRASES = [
  '(http )?(error|erreur|fehler)( page)?( [45]\\d\\d)?|[45]\\d\\d (error|forbidden)|forbidden',
  '(404 )?((page|product|item|file) )?not found|(404 )?(page|produit|article) (introuvable|non trouvée?)',
  "(this |the )?page .*(not|n['’]t) (be found|exist|available)|we (could|can).{1,4} find (that|this|the) page",
  "(cette|la) page .*(n['’]existe (pas|plus)|introuvable)",
  'seite nicht gefunden|página no encontrada|pagina non trovata|pagina niet gevonden',
  '(50\\d )?(service (temporarily )?unavailable|internal server error|bad gateway)|something went wrong',
  '(site )?(under |en |down for )?maintenance|une erreur est survenue',
];

const INTERSTITIAL_PHRASES = [
  'redirecting|redirection( en cours)?|loading|chargement( en cours)?|https?://\\S+',
  '(sign|log) ?in|connexion|before you continue.*|avant de continuer.*',
];

// A phrase must fill a whole segment of the title: "Robot cuiseur" and "Just a Moment photo album" are products.
const UNREADABLE_SEGMENT = new RegExp(
  `^((sorry|oops|oups|désolé)[ ,.!]+)?(${[...ROBOT_CHECK_PHRASES, ...ERROR_PHRASES, ...INTERSTITIAL_PHRASES].join('|')})[ .!?…]*$`,
  'i',
);

const isUnreadableTitle = (title) =>
  /^(403|404|410|50[0-4])$/.test(splitSegments(title)[0]) ||
  splitSegments(title).some((segment) => UNREADABLE_SEGMENT.test(segment));

/**
 * Recognises a robot check, an error page or an interstitial page that was served with status 200.
 *
 * @param {import('./parsePage.js').Page} page
 */
export function isUnreadablePage({ $, titles, getHeading }) {
  const heading = getHeading();
  if ([...titles, heading?.text ?? ''].some(isUnreadableTitle)) return true;
  return $(CHALLENGE_SELECTOR).length > 0;
}
