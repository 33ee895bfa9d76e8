import { anyOf } from "./markup";

const BOT_WALL = anyOf(
  /just a moment|attention required|access (to this page )?(has been |is )?denied|pardon our interruption/,
  /(not|you) a (ro)?bot|robot (check|or human)|are you (a )?human|verify (that )?you|human verification/,
  /captcha|security check|checking your browser|request (was )?(blocked|rejected|unsuccessful)|too many requests/,
  /(you('ve| have) been|are) blocked|hang tight|waiting room|zugriff verweigert|accès refusé|acceso denegado/,
);
const ERROR_PAGE = anyOf(
  /not found|(can['’]?t|cannot|couldn['’]t) (find|be found)|introuvable|nicht gefunden|no encontrad|non trovat/,
  /something went wrong|(page( is)?|service|temporarily) unavailable|bad gateway|server error|(under|for) maintenance/,
  /^(oops|sorry|error|forbidden|blocked|sign in|log ?in)\W{0,3}($|[|:-])/,
  /(^|error )[45]0\d($|\W\W| error| forbidden| page)/,
);
const CHALLENGE =
  /captcha|challenge-form|_Incapsula_|_cf_chl|enable (JS|JavaScript) and/i;
const SHORT_PAGE = 8000;

/** Whether a page that offers no product is a bot wall or an error page. */
export const isRefusal = ({ html, markup, meta }, headlines) =>
  headlines.some((text) => BOT_WALL.test(text) || ERROR_PAGE.test(text)) ||
  (markup.length < SHORT_PAGE && !meta.size && CHALLENGE.test(html));
