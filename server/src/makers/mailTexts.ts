import type { Language } from '@scanner/domain';

export interface MailTexts {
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
  uploadSubject: string;
  uploaded: (author: string, count: number) => string;
  messagesSubject: string;
  messagesWait: string;
  messagesTerms: string;
  approvedSubject: string;
  rejectedSubject: string;
  applicationApproved: (maker: string) => string;
  applicationRejected: (maker: string) => string;
  claimApproved: (maker: string) => string;
  claimRejected: (maker: string) => string;
}

/** Model-translated. */
export const MAIL_TEXTS: Record<Language, MailTexts> = {
  en: {
    codeSubject: 'Your sign-in code',
    codeIntro: 'Enter this code in the app:',
    codeTerms: (minutes) =>
      `It works once, for ${minutes} minutes. If you did not ask for it, ignore this e-mail.`,
    linkSubject: 'A store link has changed',
    storeChanged: (author, maker) => `${author} changed the store link of ${maker}.`,
    pageChanged: (author, product) => `${author} changed the link to the page of ${product}.`,
    before: 'Before:',
    after: 'Now:',
    noLink: 'no link',
    linkAdvice: 'If this is a mistake, sign in to the maker console and correct it.',
    uploadSubject: 'Your products have changed',
    uploaded: (author, count) => `${author} uploaded a file. Products added or changed: ${count}.`,
    messagesSubject: 'Messages are waiting',
    messagesWait: 'Customers have written to you. Read their messages in the maker console:',
    messagesTerms: 'You get at most one such e-mail a day. Switch it off in the console, under Store.',
    approvedSubject: 'Your request is approved',
    rejectedSubject: 'Your request was declined',
    applicationApproved: (maker) => `${maker} is enrolled. Sign in with this address to add your products:`,
    applicationRejected: (maker) =>
      `The application for ${maker} was declined. You can correct it and apply again.`,
    claimApproved: (maker) =>
      `The products sent for ${maker} have been reviewed. Those approved are now in your console:`,
    claimRejected: (maker) => `The products sent for ${maker} were declined, and nothing was changed.`,
  },
  fr: {
    codeSubject: 'Votre code de connexion',
    codeIntro: 'Saisissez ce code dans l’application :',
    codeTerms: (minutes) =>
      `Il est valable une seule fois, pendant ${minutes} minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.`,
    linkSubject: 'Un lien de boutique a changé',
    storeChanged: (author, maker) => `${author} a modifié le lien de la boutique de ${maker}.`,
    pageChanged: (author, product) => `${author} a modifié le lien vers la page de ${product}.`,
    before: 'Avant :',
    after: 'Maintenant :',
    noLink: 'aucun lien',
    linkAdvice: 'S’il s’agit d’une erreur, connectez-vous à l’espace fabricant pour la corriger.',
    uploadSubject: 'Vos produits ont changé',
    uploaded: (author, count) => `${author} a importé un fichier. Produits ajoutés ou modifiés : ${count}.`,
    messagesSubject: 'Des messages vous attendent',
    messagesWait: 'Des clients vous ont écrit. Lisez leurs messages dans l’espace fabricant :',
    messagesTerms:
      'Vous recevez au plus un e-mail de ce type par jour. Désactivez-le dans l’espace fabricant, sous Boutique.',
    approvedSubject: 'Votre demande est acceptée',
    rejectedSubject: 'Votre demande a été refusée',
    applicationApproved: (maker) =>
      `L’inscription de ${maker} est acceptée. Connectez-vous avec cette adresse pour ajouter vos produits :`,
    applicationRejected: (maker) =>
      `La demande pour ${maker} a été refusée. Vous pouvez la corriger et la renvoyer.`,
    claimApproved: (maker) =>
      `Les produits envoyés pour ${maker} ont été examinés. Ceux qui sont acceptés figurent dans votre espace :`,
    claimRejected: (maker) => `Les produits envoyés pour ${maker} ont été refusés, et rien n’a été modifié.`,
  },
  it: {
    codeSubject: 'Il tuo codice di accesso',
    codeIntro: 'Inserisci questo codice nell’app:',
    codeTerms: (minutes) =>
      `Vale una sola volta, per ${minutes} minuti. Se non l’hai richiesto, ignora questa e-mail.`,
    linkSubject: 'Un link del negozio è cambiato',
    storeChanged: (author, maker) => `${author} ha modificato il link del negozio di ${maker}.`,
    pageChanged: (author, product) => `${author} ha modificato il link alla pagina di ${product}.`,
    before: 'Prima:',
    after: 'Ora:',
    noLink: 'nessun link',
    linkAdvice: 'Se si tratta di un errore, accedi all’area produttori e correggilo.',
    uploadSubject: 'I tuoi prodotti sono cambiati',
    uploaded: (author, count) => `${author} ha caricato un file. Prodotti aggiunti o modificati: ${count}.`,
    messagesSubject: 'Ci sono messaggi in attesa',
    messagesWait: 'Dei clienti ti hanno scritto. Leggi i messaggi nell’area produttori:',
    messagesTerms:
      'Ricevi al massimo un’e-mail come questa al giorno. Puoi disattivarla nell’area produttori, sotto Negozio.',
    approvedSubject: 'La tua richiesta è approvata',
    rejectedSubject: 'La tua richiesta è stata rifiutata',
    applicationApproved: (maker) =>
      `L’iscrizione di ${maker} è approvata. Accedi con questo indirizzo per aggiungere i prodotti:`,
    applicationRejected: (maker) =>
      `La richiesta per ${maker} è stata rifiutata. Puoi correggerla e inviarla di nuovo.`,
    claimApproved: (maker) =>
      `I prodotti inviati per ${maker} sono stati esaminati. Quelli approvati sono nella tua area:`,
    claimRejected: (maker) => `I prodotti inviati per ${maker} sono stati rifiutati e nulla è cambiato.`,
  },
  de: {
    codeSubject: 'Ihr Anmeldecode',
    codeIntro: 'Geben Sie diesen Code in der App ein:',
    codeTerms: (minutes) =>
      `Er gilt einmalig für ${minutes} Minuten. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail.`,
    linkSubject: 'Ein Shop-Link wurde geändert',
    storeChanged: (author, maker) => `${author} hat den Shop-Link von ${maker} geändert.`,
    pageChanged: (author, product) => `${author} hat den Link zur Seite von ${product} geändert.`,
    before: 'Vorher:',
    after: 'Jetzt:',
    noLink: 'kein Link',
    linkAdvice: 'Falls das ein Fehler ist, melden Sie sich im Herstellerbereich an und korrigieren Sie ihn.',
    uploadSubject: 'Ihre Produkte wurden geändert',
    uploaded: (author, count) =>
      `${author} hat eine Datei hochgeladen. Neue oder geänderte Produkte: ${count}.`,
    messagesSubject: 'Nachrichten warten auf Sie',
    messagesWait: 'Kunden haben Ihnen geschrieben. Lesen Sie die Nachrichten im Herstellerbereich:',
    messagesTerms:
      'Sie erhalten höchstens eine solche E-Mail pro Tag. Sie lässt sich im Herstellerbereich unter Shop abschalten.',
    approvedSubject: 'Ihre Anfrage wurde angenommen',
    rejectedSubject: 'Ihre Anfrage wurde abgelehnt',
    applicationApproved: (maker) =>
      `${maker} ist registriert. Melden Sie sich mit dieser Adresse an, um Produkte hinzuzufügen:`,
    applicationRejected: (maker) =>
      `Der Antrag für ${maker} wurde abgelehnt. Sie können ihn korrigieren und erneut senden.`,
    claimApproved: (maker) =>
      `Die für ${maker} gesendeten Produkte wurden geprüft. Die angenommenen stehen im Herstellerbereich:`,
    claimRejected: (maker) => `Die für ${maker} gesendeten Produkte wurden abgelehnt. Nichts wurde geändert.`,
  },
  es: {
    codeSubject: 'Tu código de acceso',
    codeIntro: 'Introduce este código en la aplicación:',
    codeTerms: (minutes) =>
      `Sirve una sola vez, durante ${minutes} minutos. Si no lo has pedido, ignora este correo.`,
    linkSubject: 'Un enlace de la tienda ha cambiado',
    storeChanged: (author, maker) => `${author} ha cambiado el enlace de la tienda de ${maker}.`,
    pageChanged: (author, product) => `${author} ha cambiado el enlace a la página de ${product}.`,
    before: 'Antes:',
    after: 'Ahora:',
    noLink: 'sin enlace',
    linkAdvice: 'Si se trata de un error, entra en el área de fabricantes y corrígelo.',
    uploadSubject: 'Tus productos han cambiado',
    uploaded: (author, count) =>
      `${author} ha subido un archivo. Productos añadidos o modificados: ${count}.`,
    messagesSubject: 'Tienes mensajes pendientes',
    messagesWait: 'Te han escrito clientes. Lee sus mensajes en el área de fabricantes:',
    messagesTerms:
      'Recibes como máximo un correo así al día. Desactívalo en el área de fabricantes, en Tienda.',
    approvedSubject: 'Tu solicitud está aprobada',
    rejectedSubject: 'Tu solicitud ha sido rechazada',
    applicationApproved: (maker) =>
      `El alta de ${maker} está aprobada. Entra con esta dirección para añadir tus productos:`,
    applicationRejected: (maker) =>
      `La solicitud de ${maker} ha sido rechazada. Puedes corregirla y enviarla de nuevo.`,
    claimApproved: (maker) =>
      `Los productos enviados para ${maker} se han revisado. Los aprobados ya están en tu área:`,
    claimRejected: (maker) => `Los productos enviados para ${maker} han sido rechazados y nada ha cambiado.`,
  },
  pt: {
    codeSubject: 'O seu código de acesso',
    codeIntro: 'Introduza este código na aplicação:',
    codeTerms: (minutes) =>
      `É válido uma única vez, durante ${minutes} minutos. Se não o pediu, ignore este e-mail.`,
    linkSubject: 'Uma ligação da loja foi alterada',
    storeChanged: (author, maker) => `${author} alterou a ligação da loja de ${maker}.`,
    pageChanged: (author, product) => `${author} alterou a ligação para a página de ${product}.`,
    before: 'Antes:',
    after: 'Agora:',
    noLink: 'sem ligação',
    linkAdvice: 'Se for um engano, inicie sessão na área do fabricante e corrija-o.',
    uploadSubject: 'Os seus produtos foram alterados',
    uploaded: (author, count) =>
      `${author} carregou um ficheiro. Produtos adicionados ou alterados: ${count}.`,
    messagesSubject: 'Tem mensagens à espera',
    messagesWait: 'Há clientes que lhe escreveram. Leia as mensagens na área do fabricante:',
    messagesTerms: 'Recebe no máximo um e-mail destes por dia. Desative-o na área do fabricante, em Loja.',
    approvedSubject: 'O seu pedido foi aprovado',
    rejectedSubject: 'O seu pedido foi recusado',
    applicationApproved: (maker) =>
      `A inscrição de ${maker} foi aprovada. Inicie sessão com este endereço para adicionar produtos:`,
    applicationRejected: (maker) =>
      `O pedido para ${maker} foi recusado. Pode corrigi-lo e enviá-lo de novo.`,
    claimApproved: (maker) =>
      `Os produtos enviados para ${maker} foram analisados. Os aprovados já estão na sua área:`,
    claimRejected: (maker) => `Os produtos enviados para ${maker} foram recusados e nada foi alterado.`,
  },
  nl: {
    codeSubject: 'Je inlogcode',
    codeIntro: 'Voer deze code in de app in:',
    codeTerms: (minutes) =>
      `De code werkt één keer en is ${minutes} minuten geldig. Niet aangevraagd? Negeer dan deze e-mail.`,
    linkSubject: 'Een winkellink is gewijzigd',
    storeChanged: (author, maker) => `${author} heeft de winkellink van ${maker} gewijzigd.`,
    pageChanged: (author, product) => `${author} heeft de link naar de pagina van ${product} gewijzigd.`,
    before: 'Eerst:',
    after: 'Nu:',
    noLink: 'geen link',
    linkAdvice: 'Is dit een vergissing? Log dan in op het producentenportaal en herstel de link.',
    uploadSubject: 'Je producten zijn gewijzigd',
    uploaded: (author, count) =>
      `${author} heeft een bestand geüpload. Toegevoegde of gewijzigde producten: ${count}.`,
    messagesSubject: 'Er wachten berichten',
    messagesWait: 'Klanten hebben je geschreven. Lees hun berichten in het producentenportaal:',
    messagesTerms: 'Je krijgt hoogstens één zo’n e-mail per dag. Zet hem uit in het portaal, onder Winkel.',
    approvedSubject: 'Je aanvraag is goedgekeurd',
    rejectedSubject: 'Je aanvraag is afgewezen',
    applicationApproved: (maker) =>
      `${maker} is aangemeld. Log in met dit adres om je producten toe te voegen:`,
    applicationRejected: (maker) =>
      `De aanvraag voor ${maker} is afgewezen. Je kunt ze verbeteren en opnieuw indienen.`,
    claimApproved: (maker) =>
      `De producten voor ${maker} zijn beoordeeld. De goedgekeurde staan nu in je portaal:`,
    claimRejected: (maker) => `De producten voor ${maker} zijn afgewezen. Er is niets gewijzigd.`,
  },
};
