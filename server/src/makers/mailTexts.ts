import type { Language } from '@scanner/domain';

interface MailTexts {
  codeSubject: string;
  codeIntro: string;
  codeTerms: (minutes: number) => string;
  linkSubject: string;
  storeChanged: (author: string, maker: string) => string;
  pageChanged: (author: string, product: string) => string;
  before: string;
  after: string;
  noLink: string;
  linkAdvice: string;
}

/** Model-translated. */
export const MAIL_TEXTS: Record<Language, MailTexts> = {
  en: {
    codeSubject: 'Your sign-in code',
    codeIntro: 'Enter this code in the maker console:',
    codeTerms: (minutes) =>
      `It works once, for ${minutes} minutes. If you did not ask for it, ignore this e-mail.`,
    linkSubject: 'A store link has changed',
    storeChanged: (author, maker) => `${author} changed the store link of ${maker}.`,
    pageChanged: (author, product) => `${author} changed the link to the page of ${product}.`,
    before: 'Before:',
    after: 'Now:',
    noLink: 'no link',
    linkAdvice: 'If this is a mistake, sign in to the maker console and correct it.',
  },
  fr: {
    codeSubject: 'Votre code de connexion',
    codeIntro: 'Saisissez ce code dans l’espace fabricant :',
    codeTerms: (minutes) =>
      `Il est valable une seule fois, pendant ${minutes} minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.`,
    linkSubject: 'Un lien de boutique a changé',
    storeChanged: (author, maker) => `${author} a modifié le lien de la boutique de ${maker}.`,
    pageChanged: (author, product) => `${author} a modifié le lien vers la page de ${product}.`,
    before: 'Avant :',
    after: 'Maintenant :',
    noLink: 'aucun lien',
    linkAdvice: 'S’il s’agit d’une erreur, connectez-vous à l’espace fabricant pour la corriger.',
  },
  it: {
    codeSubject: 'Il tuo codice di accesso',
    codeIntro: 'Inserisci questo codice nell’area produttori:',
    codeTerms: (minutes) =>
      `Vale una sola volta, per ${minutes} minuti. Se non l’hai richiesto, ignora questa e-mail.`,
    linkSubject: 'Un link del negozio è cambiato',
    storeChanged: (author, maker) => `${author} ha modificato il link del negozio di ${maker}.`,
    pageChanged: (author, product) => `${author} ha modificato il link alla pagina di ${product}.`,
    before: 'Prima:',
    after: 'Ora:',
    noLink: 'nessun link',
    linkAdvice: 'Se si tratta di un errore, accedi all’area produttori e correggilo.',
  },
  de: {
    codeSubject: 'Ihr Anmeldecode',
    codeIntro: 'Geben Sie diesen Code im Herstellerbereich ein:',
    codeTerms: (minutes) =>
      `Er gilt einmalig für ${minutes} Minuten. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail.`,
    linkSubject: 'Ein Shop-Link wurde geändert',
    storeChanged: (author, maker) => `${author} hat den Shop-Link von ${maker} geändert.`,
    pageChanged: (author, product) => `${author} hat den Link zur Seite von ${product} geändert.`,
    before: 'Vorher:',
    after: 'Jetzt:',
    noLink: 'kein Link',
    linkAdvice: 'Falls das ein Fehler ist, melden Sie sich im Herstellerbereich an und korrigieren Sie ihn.',
  },
  es: {
    codeSubject: 'Tu código de acceso',
    codeIntro: 'Introduce este código en el área de fabricantes:',
    codeTerms: (minutes) =>
      `Sirve una sola vez, durante ${minutes} minutos. Si no lo has pedido, ignora este correo.`,
    linkSubject: 'Un enlace de la tienda ha cambiado',
    storeChanged: (author, maker) => `${author} ha cambiado el enlace de la tienda de ${maker}.`,
    pageChanged: (author, product) => `${author} ha cambiado el enlace a la página de ${product}.`,
    before: 'Antes:',
    after: 'Ahora:',
    noLink: 'sin enlace',
    linkAdvice: 'Si se trata de un error, entra en el área de fabricantes y corrígelo.',
  },
  pt: {
    codeSubject: 'O seu código de acesso',
    codeIntro: 'Introduza este código na área do fabricante:',
    codeTerms: (minutes) =>
      `É válido uma única vez, durante ${minutes} minutos. Se não o pediu, ignore este e-mail.`,
    linkSubject: 'Uma ligação da loja foi alterada',
    storeChanged: (author, maker) => `${author} alterou a ligação da loja de ${maker}.`,
    pageChanged: (author, product) => `${author} alterou a ligação para a página de ${product}.`,
    before: 'Antes:',
    after: 'Agora:',
    noLink: 'sem ligação',
    linkAdvice: 'Se for um engano, inicie sessão na área do fabricante e corrija-o.',
  },
  nl: {
    codeSubject: 'Je inlogcode',
    codeIntro: 'Voer deze code in het producentenportaal in:',
    codeTerms: (minutes) =>
      `De code werkt één keer en is ${minutes} minuten geldig. Niet aangevraagd? Negeer dan deze e-mail.`,
    linkSubject: 'Een winkellink is gewijzigd',
    storeChanged: (author, maker) => `${author} heeft de winkellink van ${maker} gewijzigd.`,
    pageChanged: (author, product) => `${author} heeft de link naar de pagina van ${product} gewijzigd.`,
    before: 'Eerst:',
    after: 'Nu:',
    noLink: 'geen link',
    linkAdvice: 'Is dit een vergissing? Log dan in op het producentenportaal en herstel de link.',
  },
};
