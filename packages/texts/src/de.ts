/**
 * German. This translation is model-written: no human translator has reviewed it.
 *
 * The reader is "du". One thing has one word:
 *   ad: Anzeige          to list: inserieren   banner: Werbung         Browse: Stöbern
 *   offer: Angebot       deal: Deal            to call off: absagen    handover: Übergabe
 *   swap: Tausch         ring: Ringtausch      top-up: Zuzahlung       cash on delivery: Nachnahme
 *   shelf: Regal         alert: Alarm          member: Mitglied        a moderator: die Moderation
 */
import type { MailTexts, Texts } from './shape.ts';

export const name = 'Deutsch';

export const texts: Texts = {
  common: {
    invalid: {
      required: 'Bitte ausfüllen',
      characters: 'Entferne die unsichtbaren oder fehlerhaften Zeichen aus diesem Text',
      cursor: 'Dieser Seitenlink ist ungültig. Fang wieder auf der ersten Seite an',
      lengthMax: 'Verwende höchstens {{limit, number}} Zeichen',
      lengthMin: 'Verwende mindestens {{limit, number}} Zeichen',
      countMax: 'Wähle höchstens {{limit, number}}',
      countMin: 'Wähle mindestens {{limit, number}}',
      numberMax: 'Darf höchstens {{limit, number}} sein',
      numberMin: 'Muss mindestens {{limit, number}} sein',
      choice: 'Wähle einen dieser Werte: {{choices}}',
      type: 'Fehlt oder ist nicht vom Typ „{{expected}}“',
      email: 'Gib eine E-Mail-Adresse wie name@example.com ein',
      format: 'Das Format stimmt nicht',
      unknownField: 'Dieses Feld gibt es nicht',
    },
    errors: {
      badRequest: 'Die Anfrage konnte nicht gelesen werden: {{cause}}',
      signInRequired: 'Melde dich dafür an',
      moderatorsOnly: 'Das darf nur die Moderation',
      notFound: 'Das gibt es nicht oder nicht mehr',
      tooLarge: 'Das ist größer als die erlaubten {{limit}}',
      tooDeep: 'Die Anfrage ist tiefer als {{limit}} Ebenen verschachtelt',
      tooManyRequests: 'Zu viele Anfragen. Versuch es gleich noch mal',
      conflict: 'Im selben Moment hat sich etwas geändert. Versuch es noch mal',
      busy: 'Bei Swapshelf ist gerade viel los. Versuch es gleich noch mal',
      unavailable: 'Swapshelf kommt gerade nicht an seine Daten. Versuch es gleich noch mal',
      diskFull: 'Der Speicher des Servers ist voll, deshalb wurde nichts gespeichert. Versuch es später noch mal',
      internal: 'Bei uns ist etwas schiefgelaufen. Versuch es noch mal',
    },
  },
  ui: {
    appName: 'Swapshelf', pageTitle: '{{title}} · Swapshelf', back: 'Zurück', close: 'Schließen', cancel: 'Abbrechen', save: 'Speichern', done: 'Fertig', undo: 'Rückgängig', retry: 'Erneut versuchen', loading: 'Wird geladen', remove: '{{name}} entfernen',
    characterCount: '{{used, number}} von {{limit, number}}',
    offline: {
      title: 'Du bist offline',
      message: 'Sobald du wieder online bist, lädt die Seite von selbst.',
      stale: 'Du bist offline und siehst den zuletzt geladenen Stand.',
    },
    errors: {
      title: 'Laden fehlgeschlagen',
      network: 'Swapshelf ist nicht erreichbar. Prüfe deine Verbindung und versuch es noch mal',
      unexpected: 'Etwas ist schiefgelaufen. Versuch es noch mal',
      crashTitle: 'Diese Seite lässt sich nicht öffnen',
      crashMessage: 'Prüfe deine Verbindung und versuch es noch mal. Deine Entwürfe bleiben erhalten.',
    },
    notFound: {
      title: 'Seite nicht gefunden',
      message: 'Unter dieser Adresse gibt es nichts. Vielleicht ist der Link alt oder falsch geschrieben.',
      action: 'Nach Spielen stöbern',
    },
    moderatorsOnly: 'Nur für die Moderation',
    nav: {
      label: 'Hauptmenü', Browse: 'Stöbern', Wishlist: 'Wünsche', Sell: 'Verkaufen', Offers: 'Angebote', Account: 'Konto', MyAds: 'Meine Anzeigen', Shelf: 'Mein Regal', Swaps: 'Tauschen',
      withNew: '{{name}}, {{total, number}} neu',
    },
    age: {
      now: 'gerade eben', minute: 'vor {{amount, number}} Min.', hour: 'vor {{amount, number}} Std.', day_one: 'vor {{count, number}} Tag', day_other: 'vor {{count, number}} Tagen',
    },
    language: { label: 'Sprache', device: 'Wie das Gerät' },
    linkCopied: 'Link kopiert',
    banner: { label: 'Werbung', privacy: 'Datenschutz bei Werbung' },
  },
  browse: {
    title: 'Stöbern', search: 'Spiele suchen', clearSearch: 'Suche löschen',
    demo: 'Das ist eine Demo. Mitglieder und Anzeigen sind erfunden.',
    offline: 'Du bist offline und siehst die zuletzt geladenen Anzeigen. Filtern geht gerade nicht.',
    degraded: {
      title: 'Einige Filter nicht verfügbar',
      message: 'Vorerst siehst du Anzeigen nach Datum und aus jeder Entfernung.',
    },
    needsPlace: 'Diese Suche geht nach Entfernung und braucht deshalb deinen Ort.',
    choosePlace: 'Ort wählen',
    needsSignIn: 'Melde dich an, um nur Anzeigen zu sehen, die du aus deinem Regal bezahlen kannst.',
    noMatches: {
      title: 'Keine Anzeige passt zu diesen Filtern',
      message: 'Versuch es mit weniger Filtern, oder setz das Spiel auf deine Wunschliste und erfahre, wenn es jemand anbietet.',
      reset: 'Filter zurücksetzen',
    },
    noAds: {
      title: 'Die Regale sind leer',
      message: 'Noch hat niemand ein Spiel inseriert. Deins könnte das erste sein.',
      action: 'Spiel verkaufen',
    },
    card: {
      from: 'ab', swap: 'Tausch', exchange: 'Tausch', distance: '{{km, number}} km', delivery: '+ {{amount}} Versand', freeDelivery: 'Versand gratis',
    },
    filters: {
      title: 'Filter', withCount: 'Filter, {{total, number}} aktiv', apply: 'Anwenden', reset: 'Zurücksetzen', any: 'Egal', sort: 'Sortierung',
      sorts: { newest: 'Neueste', cheapest: 'Günstigste', nearest: 'Entfernung' },
      priceFrom: 'Preis ab', priceTo: 'Preis bis', priceOrder: 'Das ist weniger als „Preis ab“', distance: 'Umkreis', posted: 'Inseriert',
      postedWithin: { '24h': 'Letzte 24 Stunden', '7d': 'Letzte 7 Tage', '30d': 'Letzte 30 Tage' },
      platforms: 'Plattformen', allPlatforms: 'Alle Plattformen zeigen', method: 'Art und Übergabe',
      methods: { sale: 'Verkauf', exchange: 'Tausch', cod: 'Nachnahme', in_person: 'Abholung' },
      region: 'Region',
    },
    chips: { from: 'Ab {{amount}}', to: 'Bis {{amount}}', within: 'Umkreis {{km, number}} km' },
    origin: {
      device: 'Entfernungen gelten ab deinem Standort.',
      useDevice: 'Meinen Standort nutzen',
      usePlace: 'Lieber PLZ eingeben',
      unavailable: 'Dein Standort ist nicht verfügbar. Gib stattdessen eine PLZ oder einen Ort ein.',
      missing: 'Ohne PLZ oder Ort bleibt der Umkreis auf „Egal“.',
    },
  },
  adDetail: {
    title: 'Anzeige', share: 'Teilen', orOffer: 'Verhandelbar', terms: 'Details', condition: 'Zustand', edition: 'Edition', region: 'Region',
    box: { included: 'Mit Hülle', missing: 'Ohne Hülle' },
    manual: { included: 'Mit Anleitung', missing: 'Ohne Anleitung' },
    contents: 'Umfang', price: 'Preis', fixedPrice: 'Festpreis',
    exchange: {
      label: 'Tausch', off: 'Kein Tausch', any: 'Offen für jedes Spiel', specific: 'Sucht {{title}} für {{platform}}',
      buyerPays: 'Der Käufer zahlt {{amount}} dazu', sellerPays: 'Der Verkäufer zahlt {{amount}} dazu', youPay: 'Du zahlst {{amount}}', youReceive: 'Du bekommst {{amount}}',
    },
    handover: {
      label: 'Übergabe', inPerson: 'Abholung in {{town}}', cod: 'Nachnahme, {{amount}} Versand', codFree: 'Nachnahme, Versand gratis',
    },
    sellerSays: 'Beschreibung', seller: 'Verkäufer', posted: 'Inseriert am {{date}}', about: 'Über das Spiel', readMore: 'Weiterlesen', readLess: 'Weniger zeigen',
    gamePage: 'Alle Anzeigen und Preise zum Spiel',
    gallery: {
      photo: 'Foto {{position, number}} des Verkäufers', screenshot: 'Screenshot {{position, number}}', enlarge: 'Vergrößern: {{name}}', position: '{{position, number}} von {{total, number}}', previous: 'Vorheriges Bild', next: 'Nächstes Bild', zoomIn: 'Vergrößern', zoomOut: 'Verkleinern',
    },
    video: {
      play: 'Video abspielen', playNumbered: 'Video {{position, number}} abspielen', youtube: 'Läuft über YouTube, das dabei deine IP-Adresse erfährt.', title: 'Video zu {{title}}', failed: 'Dieses Video lässt sich gerade nicht abspielen.',
    },
    gone: {
      title: 'Diese Anzeige ist nicht mehr online', sold: 'Dieses Spiel ist verkauft', others: 'Weitere Anzeigen für {{title}}', none: 'Gerade bietet sonst niemand {{title}} an.',
    },
  },
  accounts: {
    deletedUser: 'Gelöschtes Mitglied',
    errors: {
      wrongCode: 'Der Code ist falsch oder abgelaufen',
      signInUnavailable: 'Anmelden geht gerade nicht, versuch es noch mal',
      tooManyCodes: 'Zu viele Versuche. Warte etwas und fordere dann einen neuen Code an',
      undeliverable: 'An diese Adresse ließ sich kein Code senden. Prüfe sie und versuch es noch mal',
      codeFormat: 'Gib die 6 oder 8 Ziffern aus der E-Mail ein',
      addressUnverified: 'Bestätige deine E-Mail-Adresse, bevor du dich anmeldest',
      suspended: 'Dieses Konto ist gesperrt. Den Grund haben wir dir per E-Mail geschickt',
      deleted: 'Dieses Konto wurde gelöscht',
      termsRequired: 'Akzeptiere zuerst die Nutzungsbedingungen',
      blocked: 'Du kannst dieses Mitglied nicht kontaktieren',
      blockSelf: 'Du kannst dich nicht selbst blockieren',
      tooManyBlocks: 'Du kannst höchstens {{limit, number}} Mitglieder blockieren',
      nameIsAddress: 'Deinen Namen sehen alle, nimm also keine E-Mail-Adresse',
      nameUnreadable: 'Verwende mindestens einen Buchstaben oder eine Ziffer',
      timeZone: 'Gib eine Zeitzone wie Europe/Berlin an',
      countryRequired: 'Wähle das Land zu dieser PLZ oder diesem Ort',
      placeRequired: 'Gib eine PLZ oder einen Ort ein',
    },
    signIn: {
      title: 'Anmelden', heading: 'Anmelden oder registrieren',
      intro: 'Verkaufe, tausche und erfahre, wenn jemand deine Wunschspiele anbietet. Ganz ohne Passwort: Wir schicken dir einen Code per E-Mail.',
      email: 'E-Mail-Adresse', send: 'Code senden', codeHeading: 'Schau in dein Postfach',
      codeIntro: 'Wir haben einen Code an {{email}} geschickt. Falls er nicht ankommt, schau im Spam-Ordner nach.',
      code: 'Code', confirm: 'Anmelden', resend: 'Neuen Code senden', resent: 'Ein neuer Code ist unterwegs',
      secondCode: 'Deine Adresse ist bestätigt. Gib den neuen Code ein, den wir dir gerade geschickt haben',
      otherAddress: 'Andere Adresse nutzen',
      inboxHint: 'Das ist eine Testseite, deshalb steht dein Code hier: {{code}}',
      useCode: 'Code übernehmen',
      demoHint: 'Das ist eine Demo: Jede Adresse funktioniert, und der Code erscheint hier.',
    },
    welcome: {
      heading: 'Willkommen bei Swapshelf',
      intro: 'Wähle den Namen, den andere bei deinen Anzeigen und Nachrichten sehen.',
      terms: 'Wenn du fortfährst, akzeptierst du die Nutzungsbedingungen. Wie wir deine Daten verwenden, steht in der Datenschutzerklärung.',
      submit: 'Akzeptieren und weiter',
    },
    account: {
      title: 'Konto', beta: 'Beta', signedOutHeading: 'Deine Spiele, deine Deals',
      signedOutIntro: 'Melde dich an, um zu verkaufen, zu tauschen und eine Wunschliste zu führen.',
      memberSince: 'Mitglied seit {{date}}', moderator: 'Moderation', myAds: 'Meine Anzeigen', shelf: 'Mein Regal', swaps: 'Tauschen', publicPage: 'Mein öffentliches Profil', notifications: 'Benachrichtigungen',
      alerts: 'Wunschlisten-Alarm per E-Mail',
      alertsHint: 'Höchstens zehn am Tag. Alles Weitere kommt gesammelt am nächsten Morgen.',
      privacy: 'Deine Daten', export: 'Meine Daten herunterladen', about: 'Info', signOut: 'Abmelden', signOutQuestion: 'Abmelden?',
      signOutWarning: 'Entwürfe und nicht gesendete Nachrichten auf diesem Gerät werden gelöscht.',
    },
    profile: {
      title: 'Profil', edit: 'Name und Ort', name: 'Profilname', nameHint: 'Für alle sichtbar. 2 bis 30 Zeichen.',
      placeHint: 'Andere sehen deinen Ort und die ungefähre Entfernung, nie deine PLZ.',
      noPlace: 'Noch kein Ort', save: 'Speichern', saved: 'Profil gespeichert', discardQuestion: 'Änderungen verwerfen?', discard: 'Verwerfen',
    },
    contact: {
      title: 'Kontaktadresse',
      intro: 'Ein anderes Mitglied sieht diese Adresse erst, wenn ein Angebot zwischen euch angenommen ist.',
      current: 'Aktuelle Kontaktadresse', newAddress: 'Neue Kontaktadresse', verify: 'Adresse bestätigen', changed: 'Kontaktadresse geändert', reset: 'Wieder Anmeldeadresse nutzen',
    },
    blocks: {
      title: 'Blockierte Mitglieder', block: 'Blockieren', unblock: 'Freigeben', unblockMember: '{{name}} freigeben', question: '{{name}} blockieren?',
      effect: 'Ihr seht eure Anzeigen gegenseitig nicht mehr und könnt euch keine Angebote oder Nachrichten schicken. Das Mitglied wird nicht benachrichtigt.',
      blocked: '{{name}} ist blockiert', unblocked: '{{name}} ist nicht mehr blockiert', empty: 'Niemand ist blockiert', emptyHint: 'Du kannst ein Mitglied in seinem Profil blockieren.',
    },
    deletion: {
      title: 'Konto löschen', heading: 'Konto {{email}} löschen?',
      atOnce: 'Deine Anzeigen verschwinden sofort, deine offenen Angebote und Deals enden.',
      later: 'Deine Fotos und Nachrichten, deine Wunschliste, dein Regal und deine Adresse werden innerhalb von 30 Tagen gelöscht.',
      others: 'Wer mit dir gehandelt hat, sieht „Gelöschtes Mitglied“.',
      final: 'Das lässt sich nicht rückgängig machen. Du kannst vorher deine Daten herunterladen.',
      confirm: 'Mein Konto löschen', question: 'Konto endgültig löschen?', done: 'Dein Konto wurde gelöscht',
    },
    pages: { terms: 'Nutzungsbedingungen', privacy: 'Datenschutzerklärung', contact: 'Kontakt' },
  },
  moderation: {
    errors: {
      emailRequired: 'Gib deine E-Mail-Adresse an, damit wir dir das Ergebnis mitteilen können',
      ownContent: 'Du kannst dich und deine eigenen Inhalte nicht melden',
      tooManyReports: 'Du hast heute schon viel gemeldet. Versuch es morgen wieder',
      notPossible: 'Das geht nicht mehr. Vielleicht hat schon jemand anderes entschieden',
      ownCase: 'Du kannst dich nicht selbst sperren',
      wordUnreadable: '„{{word}}“ braucht mindestens zwei Buchstaben oder Ziffern',
      tooManyWords: 'Die Liste fasst höchstens {{limit, number}} Wörter',
      reasonRequired: 'Wähle einen Grund',
    },
    reasons: {
      fake: 'Gefälscht oder irreführend', wrong_game: 'Falsches Spiel', offensive: 'Anstößig', scam: 'Betrug', spam: 'Spam', illegal: 'Illegal, etwa eine Raubkopie', other: 'Etwas anderes',
    },
    report: {
      action: 'Melden',
      title: { ad: 'Anzeige melden', member: 'Mitglied melden', message: 'Nachricht melden' },
      reason: 'Was stimmt nicht?', note: 'Details (optional)', email: 'Deine E-Mail-Adresse', emailHint: 'Nur, um dir das Ergebnis mitzuteilen.',
      privacy: 'Die Moderation liest deine Meldung. Das andere Mitglied erfährt nicht, von wem sie kommt.',
      send: 'Meldung senden', sent: 'Danke. Das Ergebnis bekommst du per E-Mail',
    },
    queue: {
      title: 'Moderation',
      status: { open: 'Offen', actioned: 'Erledigt', dismissed: 'Abgewiesen' },
      statusLabel: 'Welche Meldungen gezeigt werden',
      empty: { open: 'Nichts zu prüfen', actioned: 'Noch nichts erledigt', dismissed: 'Noch nichts abgewiesen' },
      emptyHint: 'Meldungen und von der Wortliste angehaltene Anzeigen landen unter „Offen“.',
      target: { ad: 'Anzeige', member: 'Mitglied', message: 'Nachricht' },
      reports_one: '{{count, number}} Meldung', reports_other: '{{count, number}} Meldungen',
      held: 'In Prüfung', heldFor: 'Wörter der Liste: {{words}}', suspended: 'Gesperrt', visitor: 'Ein Gast', otherParty: 'Das andere Mitglied', photo: 'Foto {{number}} der Anzeige', openMember: 'Profil von {{name}} öffnen', catalogue: 'Katalog',
    },
    actions: {
      hide: 'Ausblenden', dismiss: 'Abweisen', approve: 'Freigeben', restore: 'Einblenden', suspend: 'Mitglied sperren', reinstate: 'Sperre aufheben',
    },
    decision: {
      reason: 'Begründung',
      effect: {
        hide: 'Andere sehen den Inhalt nicht mehr. Wer ihn verfasst oder gemeldet hat, bekommt deine Begründung per E-Mail.',
        dismiss: 'Nichts ändert sich. Wer gemeldet hat, bekommt deine Begründung per E-Mail.',
        approve: 'Die Anzeige geht online. Wer sie verfasst oder gemeldet hat, bekommt deine Begründung per E-Mail.',
        restore: 'Der Inhalt ist wieder sichtbar. Wer ihn verfasst hat, bekommt deine Begründung per E-Mail.',
        suspend: 'Das Mitglied kann sich nicht mehr anmelden, seine Anzeigen verschwinden und seine Deals enden. Das Mitglied und alle, die gemeldet haben, bekommen deine Begründung per E-Mail.',
        reinstate: 'Das Mitglied kann sich wieder anmelden und bekommt deine Begründung per E-Mail.',
      },
      confirm: 'Bestätigen und senden', done: 'Entscheidung gespeichert', discardQuestion: 'Deinen Text verwerfen?', discard: 'Verwerfen',
    },
    words: {
      title: 'Wortliste',
      intro: 'Enthält eine Anzeige eines dieser Wörter, geht sie erst nach einer Prüfung online.',
      field: 'Wörter oder Ausdrücke, je einer pro Zeile',
      hint: 'Großschreibung und Akzente sind egal. Ein * steht für den Rest eines Wortes: repro* findet „Reproduktion“.',
      add: 'Zur Liste hinzufügen', remove: '{{word}} entfernen', empty: 'Die Liste ist leer, jede Anzeige geht also sofort online.',
    },
    log: {
      title: 'Protokoll', empty: 'Noch keine Entscheidungen', emptyHint: 'Hier steht jede Entscheidung mit ihrer Begründung.',
      hide: '{{moderator}} hat einen Inhalt von {{subject}} ausgeblendet',
      dismiss: '{{moderator}} hat einen Fall zu {{subject}} abgewiesen',
      restore: '{{moderator}} hat einen Inhalt von {{subject}} wieder eingeblendet',
      suspend: '{{moderator}} hat {{subject}} gesperrt',
      reinstate: '{{moderator}} hat die Sperre von {{subject}} aufgehoben',
      add_word: '{{moderator}} hat die Wortliste ergänzt',
      remove_word: '{{moderator}} hat etwas von der Wortliste entfernt',
    },
  },
  catalogue: {
    picker: {
      title: 'Spiel wählen', search: 'Spieltitel', placeholder: 'Titel, z. B. Mario Kart 8', platform: 'Plattform', allPlatforms: 'Alle', anyPlatform: 'Jede Plattform', whichPlatform: 'Welche Plattform?', wellKnown: 'Bekannte Spiele', notFound: 'Spiel nicht gefunden', beyond: 'Nicht nur für {{platform}} suchen',
      unknownBarcode: 'Diesen Barcode kennen wir noch nicht. Wähle das Spiel nach Titel, dann merken wir ihn uns.',
    },
    request: {
      action: 'Spiel vorschlagen',
      offer: 'Prüfe die Schreibweise oder schlag „{{title}}“ für den Katalog vor.',
      notListed: 'Dein Spiel ist nicht dabei? Schlag „{{title}}“ für den Katalog vor.',
      typeFirst: 'Gib den Titel ein, um das Spiel für den Katalog vorzuschlagen.',
      sent: 'Vorschlag gesendet',
      sentDetail: 'Du bekommst eine E-Mail, sobald „{{title}}“ im Katalog ist. Dein Entwurf bleibt auf diesem Gerät.',
      yours: 'Deine Vorschläge', waiting: 'Wartet auf Prüfung', declined: 'Nicht aufgenommen: {{reason}}',
    },
    errors: {
      gameNotFound: 'Dieses Spiel ist nicht im Katalog. Wähle es noch einmal',
      notOnPlatform: '{{title}} gibt es nicht für {{platform}}',
      year: 'Gib ein Jahr zwischen 1970 und 2100 ein',
      address: 'Gib eine Webadresse ein, die mit https:// beginnt',
      exists: '„{{title}}“ ist für diese Plattform und dieses Jahr schon im Katalog',
      sameGame: 'Wähle zum Zusammenführen ein anderes Spiel',
    },
    files: {
      damaged: 'Die Datei ist beschädigt oder unvollständig. Speichere oder lade sie noch einmal',
      notText: 'Diese Datei lässt sich nicht als Tabelle lesen. Speichere sie als CSV (UTF-8) oder .xlsx',
      notXlsx: 'Das ist keine Excel-Arbeitsmappe. Speichere die Datei als .xlsx oder CSV',
      severalSheets: 'Die Arbeitsmappe hat mehrere Blätter mit Daten ({{sheets}}). Speichere eins davon einzeln',
      quotes: 'In Zeile {{line}} ist ein Anführungszeichen nicht geschlossen, oder dahinter steht noch Text',
      unzipsTooLarge: 'Entpackt ist die Datei größer als {{limit, number}} MB. Teile sie auf',
      tooManyRows: 'Die Datei hat mehr als {{limit, number}} Zeilen. Teile sie auf',
      tooManyColumns: 'Zeile {{line}} hat mehr als {{limit, number}} Spalten',
      tooManyCells: 'Die Arbeitsmappe umfasst mehr als {{limit, number}} Zellen. Speichere sie als CSV',
      noHeader: 'Es fehlt eine Kopfzeile mit den Spalten „title“ und „platforms“',
      columnTwice: 'Zwei Spalten stehen für „{{field}}“. Entferne eine oder benenne sie um',
      json: 'Das ist kein gültiges JSON: {{cause}}',
      noGames: 'Die Datei enthält keine Spiele',
    },
    rows: {
      platform: '„{{value}}“ ist keine bekannte Plattform. Verwende Kürzel wie ps5, switch oder x360',
      year: '„{{value}}“ ist kein Jahr. Schreib es mit vier Ziffern',
      address: '„{{value}}“ ist keine Webadresse, die mit https:// beginnt',
      barcode: '„{{value}}“ ist kein gültiger EAN- oder UPC-Code. Formatiere die Spalte als Text, damit alle Ziffern erhalten bleiben',
      taken: '„{{value}}“ gehört schon zu einem anderen Titel, siehe {{other}}',
      extraCells: 'Hier stehen mehr Zellen als in der Kopfzeile. Setze Text mit Komma in Anführungszeichen',
      notAGame: 'Das ist kein Objekt mit Titel und Plattformen',
      fieldTwice: 'Ein Feld ist unter zwei Namen angegeben',
    },
  },
  places: {
    field: {
      label: 'PLZ oder Ort', country: 'Land', countryIs: 'Land: {{country}}', credit: 'Orte und Postleitzahlen: GeoNames.org, CC BY 4.0', offline: 'Offline lassen sich keine Orte suchen',
    },
    countries: {
      AT: 'Österreich', BE: 'Belgien', BG: 'Bulgarien', CH: 'Schweiz', CY: 'Zypern', CZ: 'Tschechien', DE: 'Deutschland', DK: 'Dänemark', EE: 'Estland', ES: 'Spanien', FI: 'Finnland', FR: 'Frankreich', GR: 'Griechenland', HR: 'Kroatien', HU: 'Ungarn', IE: 'Irland', IT: 'Italien', LT: 'Litauen', LU: 'Luxemburg', LV: 'Lettland', MT: 'Malta', NL: 'Niederlande', PL: 'Polen', PT: 'Portugal', RO: 'Rumänien', SE: 'Schweden', SI: 'Slowenien', SK: 'Slowakei',
    },
    errors: {
      country: 'Wähle ein Land',
      countryUnknown: 'Die Orte dieses Landes kennen wir nicht',
      required: 'Gib eine PLZ oder einen Ort ein',
      postcodeUnknown: 'Die PLZ {{postcode}} gibt es in diesem Land nicht',
      postcodesNotLoaded: 'Wir kennen nicht alle Postleitzahlen dieses Landes. Gib stattdessen deinen Ort ein',
      townUnknown: '„{{town}}“ wurde nicht gefunden. Versuch es mit deiner PLZ oder dem nächsten größeren Ort',
      severalTowns: 'Mehrere Orte heißen {{town}}. Gib stattdessen deine PLZ ein',
    },
  },
  curation: {
    title: 'Katalog',
    tabs: { label: 'Bereich des Katalogs', requests: 'Vorschläge', games: 'Spiele', imports: 'Import' },
    requests: {
      emptyTitle: 'Keine Vorschläge', emptyMessage: 'Wenn Mitglieder ein fehlendes Spiel vorschlagen, erscheint es hier.',
      requesters_one: '{{count, number}} Mitglied', requesters_other: '{{count, number}} Mitglieder',
      add: 'Aufnehmen', exists: 'Gibt es schon', decline: 'Ablehnen', declineTitle: 'Vorschlag ablehnen', reason: 'Begründung',
      reasonHint: 'Geht an alle, die „{{title}}“ vorgeschlagen haben.', answered: 'Wer es vorgeschlagen hat, weiß Bescheid',
    },
    games: {
      add: 'Spiel hinzufügen', addDetail: 'Mit Plattformen, Beschreibung und Bildern', edit: 'Spiel bearbeiten oder zusammenführen', editDetail: 'Importe überschreiben deine Änderungen nie',
    },
    editor: {
      addTitle: 'Spiel hinzufügen', editTitle: 'Spiel bearbeiten', title: 'Titel', platforms: 'Plattformen', year: 'Jahr auf {{platform}}', description: 'Beschreibung', aliases: 'Weitere Titel',
      aliasesHint: 'Einer pro Zeile. Die Suche findet das Spiel auch darunter.',
      videos: 'Videos', videosHint: 'Eine Adresse pro Zeile: eine YouTube-Seite oder eine Videodatei.',
      credits: 'Quellen', creditsHint: 'Eine pro Zeile. Nenne die Quelle, wo ein Text oder Bild das verlangt.',
      art: 'Bilder', uploadCover: 'Cover hochladen', removeCover: 'Cover entfernen', addScreenshots: 'Screenshots hinzufügen', screenshot: 'Screenshot {{number}}',
      checkFields: 'Korrigiere zuerst die markierten Felder', saved: '{{title}} wurde gespeichert', discardTitle: 'Änderungen verwerfen?', discardMessage: 'Deine Änderungen sind noch nicht gespeichert.', discard: 'Verwerfen',
    },
    merge: {
      title: 'Duplikat',
      explanation: 'Steht dieses Spiel doppelt im Katalog, führe es mit dem anderen Eintrag zusammen. Anzeigen, Wünsche und Regaleinträge ziehen mit um.',
      action: 'Zusammenführen mit …', confirmTitle: 'Spiele zusammenführen?',
      confirmMessage: '{{from}} geht in {{into}} auf. Das lässt sich nicht rückgängig machen.',
      confirm: 'Zusammenführen', done: 'Mit {{title}} zusammengeführt',
    },
    imports: {
      explanation: 'Lade eine CSV-, Excel- oder JSON-Datei mit den Spalten „title“ und „platforms“ hoch, optional auch „releaseYear“, „description“ und „coverUrl“. Du siehst vorab, was sich ändern würde.',
      choose: 'Datei wählen', tooLarge: 'Die Datei ist größer als {{limit, number}} MB. Teile sie auf',
      status: {
        checking: 'Wird geprüft', checked: 'Noch nicht importiert', importing: 'Wird importiert', imported: 'Importiert', failed: 'Abgelehnt',
      },
      counts: 'Spiele: {{added, number}} neu, {{updated, number}} geändert, {{unchanged, number}} unverändert',
      ignored: 'Ignorierte Spalten: {{columns}}', renamed: '{{from}} wird in {{to}} umbenannt',
      badRows_one: '{{count, number}} fehlerhafte Zeile', badRows_other: '{{count, number}} fehlerhafte Zeilen',
      line: 'Zeile {{position}}', entry: 'Eintrag {{position}}', showAll: 'Die ersten {{listed, number}} zeigen',
      confirm_one: '{{count, number}} Zeile importieren', confirm_other: '{{count, number}} Zeilen importieren',
      confirmGood_one: '{{count, number}} gültige Zeile importieren', confirmGood_other: '{{count, number}} gültige Zeilen importieren',
    },
    errors: {
      platformRequired: 'Wähle mindestens eine Plattform',
      platformInUse: 'Eine Plattform lässt sich nicht entfernen, solange eine Anzeige sie nennt',
      tooManyRequests: 'Du kannst {{limit, number}} Spiele am Tag vorschlagen. Versuch es morgen wieder',
      alreadyAnswered: 'Dieser Vorschlag wurde schon beantwortet',
      hasBadRows: 'Die Datei hat fehlerhafte Zeilen. Korrigiere sie oder importiere nur die gültigen',
      notChecked: 'Diese Datei wartet nicht auf einen Import',
      uploadGone: 'Die Datei ist nicht mehr gespeichert. Lade sie noch einmal hoch',
    },
  },
  ads: {
    condition: {
      new_sealed: 'Neu in Folie', like_new: 'Wie neu', good: 'Gut', worn: 'Abgenutzt', disc_only: 'Nur Disc oder Modul',
    },
    price: { offers: 'VB', offersFrom: 'Angebote ab {{amount}}', swapOnly: 'Nur Tausch' },
    status: {
      active: 'Aktiv', paused: 'Pausiert', sold: 'Verkauft', held: 'In Prüfung', hidden: 'Ausgeblendet', deleted: 'Gelöscht',
    },
    reserved: 'Reserviert',
    owner: {
      title: 'Deine Anzeige', edit: 'Bearbeiten', pause: 'Pausieren', resume: 'Aktivieren', renew: 'Verlängern', sold: 'Ist verkauft', relist: 'Neu inserieren', delete: 'Löschen', deleteTitle: 'Anzeige löschen?',
      deleteMessage: 'Das lässt sich nicht rückgängig machen. Offene Angebote werden abgelehnt, ein laufender Deal wird abgesagt.',
      done: {
        pause: 'Anzeige pausiert', resume: 'Anzeige wieder online', renew: 'Anzeige um 60 Tage verlängert', delete: 'Anzeige gelöscht',
      },
    },
    standing: {
      listedUntil: 'Online bis {{date}}',
      paused: 'Pausiert. Andere sehen die Anzeige nicht und können nichts anbieten.',
      expired: 'Nach 60 Tagen abgelaufen. Verlängere sie, dann steht sie wieder ganz oben.',
      held: 'Diese Anzeige enthält ein Wort, das unsere Moderation prüft. Nach der Freigabe geht sie online.',
      hidden: 'Die Moderation hat diese Anzeige ausgeblendet. Nur sie kann das rückgängig machen.',
      reason: 'Grund: {{reason}}',
    },
    mine: {
      title: 'Meine Anzeigen',
      tabs: { active: 'Aktiv', paused: 'Pausiert', sold: 'Verkauft', review: 'Prüfung' },
      pendingOffers_one: '{{count}} offenes Angebot', pendingOffers_other: '{{count}} offene Angebote',
      sell: 'Spiel verkaufen', export: 'Als Tabelle exportieren', select: 'Mehrere auswählen', selectAll: 'Alle wählen', selected: '{{number}} ausgewählt', actOn: '{{action}}: {{title}}',
      done: {
        pause_one: '{{count}} Anzeige pausiert', pause_other: '{{count}} Anzeigen pausiert', renew_one: '{{count}} Anzeige für 60 Tage online', renew_other: '{{count}} Anzeigen für 60 Tage online',
      },
      empty: {
        active: { title: 'Nichts inseriert', message: 'Wähle ein Spiel, und in einer Minute ist es online.' },
        paused: { title: 'Keine pausierten Anzeigen', message: 'Hier warten Anzeigen, die du pausierst oder die nach 60 Tagen ablaufen.' },
        sold: { title: 'Noch nichts verkauft', message: 'Hier bleiben Anzeigen, die du als verkauft markierst.' },
        review: { title: 'Alles in Ordnung', message: 'Keine deiner Anzeigen ist ausgeblendet oder in Prüfung.' },
      },
    },
    money: {
      unreadable: 'Gib einen Betrag wie 25 oder 24,50 ein',
      ambiguous: 'Dieser Betrag ist nicht eindeutig: Es könnten Tausender oder Cent gemeint sein. Schreib zum Beispiel 1250 oder 1,25',
      tooLarge: 'Dieser Betrag ist zu hoch',
    },
    errors: {
      priceRequired: 'Gib einen Preis an',
      priceRange: 'Der Preis muss zwischen 0,50 € und 5.000 € liegen',
      amountRange: 'Der Betrag muss zwischen 0 € und 5.000 € liegen',
      minOfferAbovePrice: 'Das Mindestangebot darf nicht über dem Preis liegen',
      swapNeedsExchange: 'Bei „Nur Tausch“ muss ein Tausch möglich sein',
      wantedGameRequired: 'Wähle das Spiel, das du dafür haben möchtest',
      wantedPlatformRequired: 'Wähle die Plattform des Spiels, das du suchst',
      payerRequired: 'Wähle, wer zuzahlt',
      handoverRequired: 'Biete mindestens eine Art der Übergabe an',
      deliveryRequired: 'Gib die Versandkosten an',
      deliveryRange: 'Die Versandkosten müssen zwischen 0 € und 50 € liegen',
      unknownGame: 'Dieses Spiel ist nicht im Katalog',
      wrongPlatform: 'Dieses Spiel ist für diese Plattform nicht erschienen',
      placeRequired: 'Gib deinen Ort an, damit Leute in der Nähe deine Anzeige finden',
      notFound: 'Diese Anzeige gibt es nicht, oder sie ist nicht mehr online',
      notYours: 'Du kannst nur deine eigenen Anzeigen ändern',
      reservedTerms: 'Diese Anzeige ist reserviert. Sag den Deal ab, bevor du Spiel oder Zustand änderst',
      tooMany: 'Du kannst {{limit, number}} Anzeigen gleichzeitig haben. Lösche zuerst welche oder markiere sie als verkauft',
      tooManyToday: 'Du kannst {{limit, number}} Anzeigen am Tag veröffentlichen. Versuch es morgen wieder',
      whileStatus: {
        active: 'Diese Anzeige ist schon aktiv', paused: 'Diese Anzeige ist schon pausiert', sold: 'Diese Anzeige ist als verkauft markiert', held: 'Diese Anzeige wartet auf die Moderation', hidden: 'Die Moderation hat diese Anzeige ausgeblendet', deleted: 'Diese Anzeige wurde gelöscht',
      },
    },
  },
  wizard: {
    titleNew: 'Neue Anzeige', titleEdit: 'Anzeige ändern', progress: 'Schritt {{step}} von {{steps}}', stepLabel: 'Schritt {{step}}: {{name}}',
    steps: {
      game: 'Spiel', condition: 'Zustand', price: 'Preis', exchange: 'Tausch', handover: 'Übergabe', details: 'Fotos und Beschreibung', preview: 'Vorschau',
    },
    check: 'Etwas fehlt oder stimmt nicht', notStated: 'Keine Angabe', yes: 'Ja', no: 'Nein',
    declinesOffers: 'Wenn du Spiel, Plattform oder Zustand änderst, werden alle offenen Angebote abgelehnt.',
    next: 'Weiter', toPreview: 'Zur Vorschau', close: 'Entwurf speichern und schließen',
    draftKept_one: 'Entwurf auf diesem Gerät gespeichert', draftKept_other: '{{count}} Entwürfe auf diesem Gerät gespeichert',
    draftGone: 'Dieser Entwurf wurde veröffentlicht oder gelöscht',
    notSaved: 'Der Entwurf ließ sich auf deinem Gerät nicht speichern. Veröffentliche ihn, bevor du gehst',
    home: {
      heading: 'Was willst du verkaufen oder tauschen?', body: 'Wähle das Spiel, wir ergänzen Cover, Screenshots und Beschreibung.', start: 'Spiel wählen', drafts: 'Entwürfe', saved: 'Gespeichert: {{when}}', changes: 'Nicht gespeicherte Änderungen an einer Anzeige', deleteDraft: 'Entwurf für {{title}} löschen', draftDeleted: 'Entwurf gelöscht', gameLater: 'Spiel später wählen', fromShelf: 'Aus meinem Regal verkaufen',
    },
    game: {
      heading: 'Welches Spiel ist es?', none: 'Noch kein Spiel gewählt', choose: 'Spiel wählen', required: 'Wähle vor dem Veröffentlichen das Spiel', platformRequired: 'Wähle die Plattform', more: 'Spiel oder Edition ändern', change: 'Spiel ändern', platform: 'Plattform', edition: 'Edition (optional)', editionHint: 'Zum Beispiel Steelbook oder Game of the Year', region: 'Region',
    },
    condition: {
      heading: 'Wie ist der Zustand?', required: 'Wähle den Zustand',
      about: {
        new_sealed: 'Ungeöffnet und original verschweißt', like_new: 'Geöffnet, ohne Spuren an Spiel oder Hülle', good: 'Leichte Gebrauchsspuren, läuft einwandfrei', worn: 'Deutliche Kratzer oder kaputte Hülle, läuft aber', disc_only: 'Nur das Spiel, ohne Hülle',
      },
      box: 'Mit Hülle', manual: 'Mit Anleitung',
    },
    price: {
      heading: 'Was möchtest du dafür?', mode: 'Preistyp',
      modes: { fixed: 'Festpreis', offers: 'VB', swap_only: 'Nur Tausch' },
      price: 'Preis', askingPrice: 'Preisvorstellung (optional)', minOffer: 'Mindestangebot (optional)', minOfferHint: 'Der Betrag ist sichtbar. Niedrigere Angebote werden abgewiesen',
      swapOnly: 'Die Anzeige nennt keinen Preis. Andere können dir nur ein Spiel zum Tausch anbieten.',
    },
    exchange: {
      heading: 'Würdest du tauschen?',
      modes: { off: 'Kein Tausch', any: 'Jedes Spiel', specific: 'Ein bestimmtes Spiel' },
      about: { off: 'Nur gegen Geld', any: 'Andere können dir jedes ihrer Spiele anbieten', specific: 'Nur gegen das Spiel, das du nennst' },
      choose: 'Gesuchtes Spiel wählen', showWishlist: 'Meine Wunschliste zeigen',
      showWishlistHint: 'Andere sehen, welche Spiele du nehmen würdest, und wir suchen Tauschpartner für dich',
      topUp: 'Zuzahlung (optional)', topUpHint: 'Geld zusätzlich zum Tausch, um den Wert auszugleichen', payer: 'Wer zahlt zu?',
      payers: { seller: 'Ich', buyer: 'Der Käufer' },
    },
    handover: {
      heading: 'Wie läuft die Übergabe?', inPerson: 'Abholung', inPersonHint: 'Ihr trefft euch in deinem Ort', cod: 'Nachnahme', codHint: 'Du verschickst es, bezahlt wird bei Zustellung', deliveryCost: 'Versandkosten', deliveryHint: 'Gib 0 ein, wenn der Versand gratis ist', town: 'Ort in der Anzeige', place: 'Wo ist das Spiel?', privacy: 'Andere sehen Ort und Entfernung, nie deine PLZ.', otherPlace: 'Das Spiel ist woanders', usualPlace: 'Meinen üblichen Ort nutzen',
    },
    details: {
      heading: 'Zeig dein Exemplar', photos: 'Fotos (optional)', photoCount: '{{used}} von {{limit}}',
      photosHint: 'Zeig am besten Hülle und Disc. Das erste Foto steht vorn.',
      camera: 'Foto machen', library: 'Fotos wählen',
      cameraDenied: 'Swapshelf darf die Kamera nicht nutzen. Erlaube es in den Einstellungen oder wähle ein Foto',
      unavailable: 'Kamera oder Galerie ließen sich nicht öffnen oder haben kein Bild geliefert',
      notStored: 'Ein Foto ließ sich nicht speichern. Gib auf diesem Gerät Speicher frei',
      openSettings: 'Einstellungen', unreadable: 'Ein Bild ließ sich nicht lesen. Versuch es mit JPEG oder PNG',
      tooMany: 'In eine Anzeige passen {{limit}} Fotos, die übrigen wurden weggelassen',
      photo: 'Foto {{number}}', uploading: 'Lädt hoch …', waiting: 'Wartet auf Verbindung', uploaded: 'Hochgeladen', failed: 'Nicht hochgeladen', retry: 'Foto {{number}} erneut hochladen', moveUp: 'Foto {{number}} nach oben', moveDown: 'Foto {{number}} nach unten', remove: 'Foto {{number}} entfernen', removed: 'Foto entfernt', description: 'Beschreibung (optional)', descriptionHint: 'Kratzer, unbenutzte Codes, wann du Zeit hast',
    },
    preview: {
      heading: 'Passt alles?', editHeading: 'Was möchtest du ändern?', change: 'Etwas ändern', fix: 'Zu „{{step}}“', discard: 'Änderungen verwerfen', discarded: 'Änderungen verworfen',
      offline: 'Zum Veröffentlichen musst du online sein. Dein Entwurf ist auf diesem Gerät gespeichert.',
      photosFailed: 'Ein Foto wurde nicht hochgeladen. Versuch es noch mal oder entferne es',
      publish: 'Veröffentlichen', save: 'Speichern', published: 'Deine Anzeige ist online', saved: 'Änderungen gespeichert', held: 'Die Moderation prüft deine Anzeige, bevor sie online geht',
    },
    several: {
      title_one: '{{count}} Spiel inserieren', title_other: '{{count}} Spiele inserieren',
      body_one: 'Gib einen Preis an. Fotos und Details kannst du später ergänzen.',
      body_other: 'Gib für jedes Spiel einen Preis an. Fotos und Details kannst du später ergänzen.',
      swap: 'Tausch möglich', price: 'Preis für {{title}}', leaveOut: '{{title}} weglassen', empty: 'Keine Spiele gewählt', emptyBody: 'Wähle Spiele in deinem Regal, um sie zusammen zu inserieren.',
      publish_one: '{{count}} Anzeige veröffentlichen', publish_other: '{{count}} Anzeigen veröffentlichen', published_one: '{{count}} Anzeige veröffentlicht', published_other: '{{count}} Anzeigen veröffentlicht',
    },
  },
  photos: {
    errors: {
      empty: 'Die Datei ist leer',
      heic: 'Das ist ein HEIC-Foto. Speichere es zuerst als JPEG oder PNG',
      wrongType: 'Diese Datei ist kein JPEG- oder PNG-Bild',
      damaged: 'Dieses Bild ist beschädigt oder unvollständig',
      tooManyPixels: 'Dieses Bild hat mehr als {{limit, number}} Megapixel. Verkleinere es zuerst',
      tooMany: 'Du kannst {{limit, number}} Fotos am Tag hochladen. Versuch es morgen wieder',
      busy: 'Gerade werden viele Fotos hochgeladen. Versuch es gleich noch mal',
      gone: 'Ein Foto ist nicht mehr auf dem Server. Lade es noch einmal hoch',
      storeUnavailable: 'Der Fotospeicher ist gerade nicht erreichbar. Versuch es gleich noch mal',
    },
  },
  offers: {
    title: 'Angebote', new: 'Neu',
    tabs: { label: 'Angebote und Nachrichten', received: 'Erhalten', sent: 'Gesendet', messages: 'Chats' },
    empty: {
      receivedTitle: 'Noch keine Angebote erhalten', receivedBody: 'Wenn jemand eins deiner Spiele möchte, erscheint das Angebot hier.', receivedAction: 'Spiel verkaufen', sentTitle: 'Noch keine Angebote gesendet', sentBody: 'Finde ein Spiel und kauf es, oder schlag einen Preis oder Tausch vor.', sentAction: 'Nach Spielen stöbern', waitingTitle: 'Keine offenen Angebote', waitingBody: 'Neue Angebote zu dieser Anzeige erscheinen hier.',
    },
    waiting: { title: 'Offene Angebote', see_one: 'Offenes Angebot ansehen', see_other: '{{count}} offene Angebote ansehen' },
    buyer: {
      buy: 'Für {{price}} kaufen', price: 'Preis bieten', exchange: 'Tausch anbieten', ask: 'Fragen', viewOffer: 'Zu deinem Angebot', viewDeal: 'Zu deinem Deal',
    },
    sheet: {
      title: { buy: 'Kaufen', price: 'Preis bieten', exchange: 'Tausch anbieten', counter: 'Gegenangebot', any: 'Angebot machen' },
      amount: 'Dein Preis', previous: 'Das letzte Angebot war {{price}}', game: 'Dein Spiel', chooseGame: 'Spiel wählen', changeGame: 'Spiel ändern', wanted: 'Dieses Spiel wird gesucht', ownAds: 'Eine deiner Anzeigen anbieten',
      ownAdsHint: 'Der Verkäufer sieht ihre Fotos. Sobald ihr euch einig seid, wird sie reserviert.',
      moreAds: 'Mehr Anzeigen zeigen', inExchange: 'Zum Tausch angeboten', linked: 'Deine Anzeige', unlink: 'Anzeige nicht verknüpfen', condition: 'Zustand', topUp: 'Zuzahlung',
      topUpWay: { none: 'Keine', pay: 'Von mir', receive: 'An mich' },
      topUpAmount: 'Höhe der Zuzahlung', handover: 'Übergabe', message: 'Nachricht (optional)',
      reserved: 'Dieses Spiel ist reserviert. Dein Angebot wartet für den Fall, dass der Deal abgesagt wird.',
      total: 'Gesamt', binding: 'Das Angebot gilt {{days}} Tage. In der App wird nichts bezahlt.', send: 'Angebot senden', sendCounter: 'Gegenangebot senden', sent: 'Angebot gesendet', offline: 'Zum Senden musst du online sein.', discardTitle: 'Angebot verwerfen?', discardBody: 'Deine Eingaben gehen verloren.', discard: 'Verwerfen',
    },
    terms: {
      youPay: 'Du zahlst {{amount}}', youReceive: 'Du bekommst {{amount}}', even: 'Ohne Zuzahlung', total: 'Mit Versand: {{balance}}', youGive: 'Du gibst', youGet: 'Du bekommst', in_person: 'Abholung', cod: 'Nachnahme, {{cost}} Versand', codFree: 'Nachnahme, Versand gratis', photo: 'Foto {{number}} von {{title}}',
    },
    heading: {
      mine: 'Dein Angebot', mineCounter: 'Dein Gegenangebot', theirs: 'Angebot von {{name}}', theirsCounter: 'Gegenangebot von {{name}}',
    },
    status: {
      pending: 'Offen', accepted: 'Angenommen', declined: 'Abgelehnt', countered: 'Gegenangebot', withdrawn: 'Zurückgezogen', expired: 'Abgelaufen', cancelled: 'Abgesagt', completed: 'Abgeschlossen',
    },
    left: {
      days_one: 'Noch {{count}} Tag', days_other: 'Noch {{count}} Tage', hours_one: 'Noch {{count}} Stunde', hours_other: 'Noch {{count}} Stunden', minutes_one: 'Noch {{count}} Minute', minutes_other: 'Noch {{count}} Minuten',
    },
    reason: {
      ad_sold: 'Das Spiel wurde an jemand anderen verkauft.', ad_deleted: 'Die Anzeige wurde gelöscht.', ad_hidden: 'Die Moderation hat die Anzeige ausgeblendet.', ad_changed: 'Spiel, Plattform oder Zustand der Anzeige wurden geändert.', offered_ad_gone: 'Das zum Tausch angebotene Spiel ist nicht mehr verfügbar.', member_unavailable: 'Ihr könnt nicht mehr miteinander handeln.',
    },
    actions: {
      accept: 'Annehmen', counter: 'Gegenangebot', decline: 'Ablehnen', withdraw: 'Zurückziehen', cancel: 'Absagen',
      reservedNote: 'Das Spiel ist für einen anderen Deal reserviert, deshalb muss dieses Angebot warten.',
      done: { decline: 'Angebot abgelehnt', withdraw: 'Angebot zurückgezogen', cancel: 'Deal abgesagt' },
    },
    deal: {
      title: 'Deal',
      status: { open: 'Der Deal steht', completed: 'Deal abgeschlossen', cancelled: 'Dieser Deal wurde abgesagt' },
      meaning: {
        open: 'Bis zur Übergabe ist alles reserviert.', completed: 'Viel Spaß mit dem Spiel oder dem Platz im Regal.', cancelled: 'Es ist nichts mehr reserviert.',
      },
      details: 'Details zum Deal', rate: 'Deal und Bewertung', conversation: 'Chat öffnen', keep: 'Deal behalten', confirmYes: 'Ja, erledigt', youGive: 'Du gibst an {{name}}', youGet: 'Du bekommst von {{name}}', contact: 'E-Mail-Adresse von {{name}}',
      myContact: 'Dein Gegenüber sieht deine Adresse {{address}}. Du kannst sie im Konto ändern.',
      copyAddress: 'Adresse von {{name}} kopieren', copied: 'Adresse kopiert', write: 'E-Mail an {{name}} schreiben', next: 'So geht es weiter',
      steps: {
        meet: 'Vereinbart eine Uhrzeit und einen öffentlichen Treffpunkt.',
        post: 'Klärt die Lieferadresse. Bezahlt wird bei Zustellung.',
        check: 'Prüfe das Spiel, bevor du zahlst oder deins übergibst. Zahle nie im Voraus.',
        markSold: 'Markiere das Spiel nach der Übergabe als verkauft. Dann könnt ihr euch bewerten.',
        awaitSold: 'Nach der Übergabe markiert der Verkäufer das Spiel als verkauft. Dann könnt ihr euch bewerten.',
        confirm: 'Bestätige hier deine Übergabe. Haben alle bestätigt, könnt ihr euch bewerten.',
      },
      markSold: 'Als verkauft markieren', confirm: 'Ich habe mein Spiel übergeben', confirmTitle: 'Ist die Übergabe erledigt?',
      confirmBody: 'Das lässt sich nicht rückgängig machen. Mit dem Abschluss des Deals enden seine Anzeigen.',
      awaiting: 'Es fehlt noch die Bestätigung von {{names}}.', callOffTitle: 'Deal absagen?', callOffBody: 'Die Reservierung endet, und alle Beteiligten werden benachrichtigt.', callOffConfirm: 'Deal absagen',
    },
    sold: {
      title: 'Wer hat das Spiel bekommen?', to: 'An {{name}} verkauft', toHint: 'Schließt euren Deal ab, danach könnt ihr euch bewerten.',
      toHintAwaiting: 'Bestätigt deine Übergabe. Der Deal ist abgeschlossen, sobald alle bestätigt haben.',
      elsewhere: 'Woanders verkauft', elsewhereHint: 'Die Anzeige endet, offene Angebote werden abgelehnt.', elsewhereCallsOff: 'Sagt deinen Deal mit {{name}} ab und lehnt die offenen Angebote ab.', done: 'Als verkauft markiert',
    },
    rating: {
      title: 'Wie war dein Deal mit {{name}}?', stars_one: '{{count}} Stern', stars_other: '{{count}} Sterne', comment: 'Kommentar (optional, öffentlich)', starsRequired: 'Wähle, wie viele Sterne du gibst', send: 'Bewertung senden', given: 'Deine Bewertung für {{name}}',
    },
    errors: {
      tooMany: 'Du kannst {{limit}} Angebote pro Stunde machen. Versuch es später noch mal',
      ownAd: 'Für deine eigene Anzeige kannst du kein Angebot machen',
      adPaused: 'Diese Anzeige ist pausiert und nimmt gerade keine Angebote an',
      adGone: 'Dieses Spiel wird nicht mehr angeboten',
      notTaken: {
        buy: 'Diese Anzeige hat keinen Festpreis', price: 'Bei dieser Anzeige ist der Preis nicht verhandelbar', exchange: 'Bei dieser Anzeige ist kein Tausch möglich',
      },
      priceChanged: 'Der Preis wurde auf {{price}} geändert',
      amountRequired: 'Gib einen Preis ein', amountTooSmall: 'Biete mindestens 0,50 €', topUpRequired: 'Gib die Zuzahlung ein oder wähle „Keine“',
      belowMinimum: 'Angebote sind ab {{minimum}} möglich',
      gameRequired: 'Wähle das Spiel, das du anbietest', platformRequired: 'Wähle die Plattform des Spiels, das du anbietest', conditionRequired: 'Wähle den Zustand des Spiels, das du anbietest',
      otherGameWanted: 'Gesucht wird nur das Spiel, das in der Anzeige steht', otherPlatformWanted: 'Dieses Spiel wird für eine andere Plattform gesucht',
      payerRequired: 'Gib an, wer zuzahlt', handoverNotOffered: 'Diese Art der Übergabe bietet die Anzeige nicht an',
      linkedAdNotYours: 'Du kannst nur eine eigene aktive Anzeige verknüpfen',
      linkedAdDiffers: 'Die verknüpfte Anzeige weicht bei Spiel, Plattform oder Zustand ab',
      linkedAdReserved: 'Die verknüpfte Anzeige ist für einen anderen Deal reserviert',
      counterEmpty: 'Ein Gegenangebot braucht einen Preis, eine Zuzahlung oder eine Übergabe',
      topUpOnPrice: 'Eine Zuzahlung gibt es nur beim Tausch',
      alreadyPending: 'Zu dieser Anzeige hast du schon ein offenes Angebot. Beantworte es oder zieh es zuerst zurück',
      alreadyAgreed: 'Zu dieser Anzeige hast du schon einen Deal',
      notYours: {
        accept: 'Dein Angebot kann nur dein Gegenüber annehmen', counter: 'Ein Gegenangebot kann jetzt nur dein Gegenüber machen', decline: 'Dein eigenes Angebot kannst du nicht ablehnen. Zieh es stattdessen zurück', withdraw: 'Zurückziehen kannst du nur eigene Angebote. Lehne es stattdessen ab',
      },
      is: {
        pending: 'Dieses Angebot wurde nicht angenommen, es gibt also keinen Deal zum Absagen', accepted: 'Dieses Angebot wurde schon angenommen', declined: 'Dieses Angebot wurde abgelehnt', countered: 'Dieses Angebot wurde durch ein Gegenangebot ersetzt', withdrawn: 'Dieses Angebot wurde zurückgezogen', expired: 'Dieses Angebot ist abgelaufen', cancelled: 'Dieser Deal wurde abgesagt',
      },
      reserved: 'Ein Spiel aus diesem Deal ist schon für jemand anderen reserviert',
      memberUnavailable: 'Dieses Mitglied ist nicht mehr erreichbar', dealCompleted: 'Dieser Deal ist schon abgeschlossen',
      sellerConfirms: 'Diesen Deal schließt der Verkäufer ab, indem er das Spiel als verkauft markiert',
      notThisDeal: 'Das ist nicht das angenommene Angebot oder der Deal dieser Anzeige',
      rateAfterDeal: 'Bewerten kannst du, sobald der Deal abgeschlossen ist', ratePartner: 'Gib an, für wen aus diesem Deal die Bewertung ist', alreadyRated: 'Du hast dieses Mitglied für diesen Deal schon bewertet',
    },
  },
  messages: {
    title: 'Chat', emptyTitle: 'Noch keine Nachrichten', emptyBody: 'Frag nach einem Spiel, oder warte, bis jemand nach deinem fragt.',
    start: 'Frag {{name}} nach dem Spiel, dem Zustand oder der Übergabe.',
    field: 'Nachricht', placeholder: 'Nachricht schreiben', send: 'Senden', me: 'Du', you: 'Du: {{text}}', hidden: 'Von der Moderation entfernt', closed: 'In diesem Chat kannst du nicht mehr schreiben.', earlier: 'Ältere Nachrichten zeigen', unread_one: '{{count}} ungelesen', unread_other: '{{count}} ungelesen', viewMember: 'Profil von {{name}} ansehen',
    outbox: {
      sending: 'Wird gesendet …', waiting: 'Wird gesendet, sobald du online bist', failed: 'Nicht gesendet', discarded: 'Nachricht verworfen', discard: 'Verwerfen',
    },
    event: {
      offer: 'Neues Angebot', accepted: 'Angebot angenommen', declined: 'Angebot abgelehnt', withdrawn: 'Angebot zurückgezogen', expired: 'Angebot abgelaufen', cancelled: 'Deal abgesagt', completed: 'Deal abgeschlossen',
    },
    errors: {
      tooMany: 'Du kannst {{limit}} Nachrichten pro Stunde schreiben. Versuch es später noch mal', tooManyThreads: 'Du kannst zu {{limit}} Anzeigen am Tag nachfragen. Versuch es morgen wieder', ownAd: 'Das ist deine eigene Anzeige',
    },
  },
  members: {
    title: 'Mitglied', since: 'Mitglied seit {{date}}',
    summary_one: '{{average, number}} von 5 aus {{count}} Bewertung', summary_other: '{{average, number}} von 5 aus {{count}} Bewertungen', unrated: 'Noch keine Bewertungen',
    tabs: { label: 'Anzeigen und Bewertungen', ads: 'Anzeigen', ratings: 'Bewertungen' },
    noAdsTitle: 'Keine aktiven Anzeigen', noAdsBody: '{{name}} verkauft gerade nichts.', noRatingsBody: 'Mitglieder bewerten sich nach einem abgeschlossenen Deal.', goneTitle: 'Dieses Mitglied ist nicht mehr dabei', goneBody: 'Das Konto wurde geschlossen, oder der Link stimmt nicht.',
  },
  wishlist: {
    title: 'Wunschliste', add: 'Spiel hinzufügen', export: 'Wunschliste als CSV exportieren',
    empty: {
      title: 'Verpasse kein Spiel mehr',
      message: 'Füge die Spiele hinzu, die du suchst, mit deinem Höchstpreis. Sobald jemand eins inseriert, bekommst du eine E-Mail: eine pro Anzeige, höchstens {{limit}} am Tag.',
    },
    terms: { anyPlatform: 'Jede Plattform', upTo: 'bis {{amount}}', within: 'im Umkreis von {{km, number}} km' },
    matches: {
      none: 'Noch keine Anzeigen', count_one: '{{count, number}} Anzeige', count_other: '{{count, number}} Anzeigen', many: '{{limit, number}}+ Anzeigen', from: 'ab {{amount}}', title: 'Passende Anzeigen', emptyTitle: 'Noch passt keine Anzeige', emptyMessage: 'Lass den Alarm an, um von der ersten zu erfahren, oder fass deinen Wunsch weiter.', aboutGame: 'Preise und alle Anzeigen',
    },
    row: {
      alertsFor: 'Alarm für {{title}}', alertsOn: 'Alarm an', alertsOff: 'Alarm aus', edit: 'Wunsch für {{title}} bearbeiten', remove: 'Entfernen',
    },
    sheet: {
      addTitle: 'Neuer Wunsch', editTitle: 'Wunsch bearbeiten', platform: 'Plattform', maxPrice: 'Höchstpreis', maxPriceHint: 'Leer lassen für jeden Preis und für reine Tauschanzeigen', maxKm: 'Umkreis', anyDistance: 'Überall', km: '{{km, number}} km', alerts: 'Alarm bei neuen Anzeigen', add: 'Auf die Wunschliste', remove: 'Von der Wunschliste nehmen', discardTitle: 'Änderungen verwerfen?', discard: 'Verwerfen', keep: 'Weiter bearbeiten',
    },
    button: { add: 'Auf die Wunschliste', added: 'Auf deiner Wunschliste' },
    added: '{{title}} steht auf deiner Wunschliste', removed: '{{title}} wurde entfernt',
    consent: {
      title: 'Alarm per E-Mail erhalten?',
      message: 'Wir schreiben an {{email}}, wenn ein Spiel von deiner Wunschliste inseriert wird: höchstens {{limit}} Mal am Tag, den Rest gesammelt am Morgen. Jede E-Mail hat einen Link zum Abbestellen.',
      yes: 'Ja, gern', no: 'Jetzt nicht',
      off: 'Der E-Mail-Alarm ist aus. Wir schreiben dir also nicht, wenn ein Spiel von dieser Liste auftaucht.',
      turnOn: 'E-Mail-Alarm einschalten',
    },
    errors: {
      notFound: 'Dieser Wunsch steht nicht mehr auf deiner Liste',
      duplicate: 'Dieses Spiel steht für diese Plattform schon auf deiner Wunschliste',
      full: 'Auf eine Wunschliste passen höchstens {{limit}} Spiele. Entferne zuerst eins',
      priceTooHigh: 'Kein Spiel kostet hier mehr als 5.000 €. Gib weniger ein oder lass das Feld leer',
      placeRequired: 'Für einen Umkreis brauchen wir deine PLZ oder deinen Ort',
    },
  },
  notifications: {
    block: {
      bounce: {
        title: 'Unsere E-Mails erreichen dich nicht',
        message: 'Eine E-Mail an {{email}} kam am {{date}} zurück, deshalb schreiben wir nicht mehr dorthin. Sobald das Postfach wieder funktioniert, können wir weitermachen.',
      },
      complaint: {
        title: 'Unsere E-Mails sind gestoppt',
        message: 'Eine unserer E-Mails an {{email}} wurde am {{date}} als Spam markiert, deshalb werden keine mehr zugestellt.',
      },
      unsubscribe: {
        title: 'Unsere E-Mails sind gestoppt',
        message: '{{email}} wurde am {{date}} bei unserem E-Mail-Dienst abgemeldet, deshalb werden keine mehr zugestellt.',
      },
      lift: 'Wieder E-Mails erhalten', lifted: 'Wir schreiben dir wieder. Der Alarm bleibt aus, bis du ihn einschaltest',
    },
    push: {
      label: 'Mitteilungen auf diesem Handy', hint: 'Für Wunschlisten-Alarm, Angebote und Nachrichten', channel: 'Alarm, Angebote und Nachrichten',
      denied: 'Mitteilungen von Swapshelf sind in den Einstellungen dieses Handys ausgeschaltet.', openSettings: 'Einstellungen öffnen',
      unavailable: 'Dieses Handy ließ sich nicht für Mitteilungen registrieren. Versuch es später noch mal',
    },
    errors: {
      mailNotSent: 'Die E-Mail ließ sich nicht senden. Versuch es gleich noch mal',
      unblockLimit: 'Das geht {{limit}} Mal am Tag. Prüfe dein Postfach und versuch es morgen wieder',
      unblockFailed: 'Unser E-Mail-Dienst hat das gerade nicht angenommen. Versuch es später noch mal',
      pushOff: 'Diese Seite sendet keine Push-Mitteilungen',
    },
  },
  search: {
    errors: {
      positionRequired: 'Gib für die Suche nach Entfernung Breiten- und Längengrad an.',
      shelfNeedsSignIn: 'Melde dich an, um Anzeigen zu sehen, die du aus deinem Regal bezahlen kannst.',
    },
  },
  shelf: {
    title: 'Mein Regal', count_one: '{{count, number}} Spiel. Nur du siehst dein Regal.', count_other: '{{count, number}} Spiele. Nur du siehst dein Regal.',
    search: 'Im Regal suchen', add: 'Spiel hinzufügen', added: '{{title}} steht in deinem Regal', removed: '{{title}} steht nicht mehr im Regal', importShort: 'Import', export: 'Export', hasAd: 'Inseriert', list: 'Inserieren', listNamed: '{{title}} inserieren', listed: 'Zur Anzeige', listedNamed: 'Zur Anzeige: {{title}}', listWithDetails: 'Mit Fotos inserieren', select: 'Mehrere inserieren',
    listSelected_one: '{{count, number}} Spiel inserieren', listSelected_other: '{{count, number}} Spiele inserieren', selectHint: 'Wähle bis zu {{limit, number}} Spiele, um sie auf einmal zu inserieren.',
    condition: 'Zustand', edition: 'Edition (optional)', gamePage: 'Preise und Anzeigen', remove: 'Aus dem Regal nehmen',
    empty: {
      title: 'Dein Regal ist leer',
      message: 'Sammle hier deine Spiele, nur für dich sichtbar. Beim Stöbern siehst du dann, was du damit bezahlen kannst, und mit zwei Tipps ist jedes inseriert.',
    },
    noMatch: { title: 'Nicht in deinem Regal', message: 'Versuch eine andere Schreibweise oder füge das Spiel hinzu.' },
    payWith: { filter: 'Aus dem Regal bezahlen', badge: 'Sucht dein Spiel' },
    import: {
      title: 'Spiele importieren', fromFile: 'Aus einer Datei',
      fileHint: 'Eine CSV- oder Excel-Datei mit einer Spalte für den Titel, gern auch für Plattform, Zustand und Edition. Bis zu {{limit, number}} Zeilen.',
      chooseFile: 'Datei wählen', fromList: 'Aus einer Liste', paste: 'Titel, einer pro Zeile',
      pasteHint: 'Die Konsole kann hinter dem Titel stehen, wie in „Bloodborne PS4“, oder als Überschrift über mehreren Zeilen.',
      pasteRequired: 'Gib mindestens einen Titel ein', platform: 'Konsole für Zeilen ohne Angabe', askPlatform: 'Nachfragen', check: 'Liste prüfen',
      tabs: { open: 'Unklar {{rows, number}}', ready: 'Bereit {{rows, number}}', leftOut: 'Raus {{rows, number}}' },
      summary_one: '{{count, number}} Zeile gelesen. Gespeichert wird erst, wenn du die Spiele hinzufügst.',
      summary_other: '{{count, number}} Zeilen gelesen. Gespeichert wird erst, wenn du die Spiele hinzufügst.',
      line: 'Zeile {{line, number}}: {{text}}', sheetLine: '{{sheet}}, Zeile {{line, number}}: {{text}}', unread: 'Nicht erkannt und deshalb ignoriert: {{values}}',
      status: {
        which_game: 'Welches Spiel ist es?', which_platform: 'Für welche Konsole?', not_found: 'So ein Spiel gibt es im Katalog nicht.', owned: 'Schon in deinem Regal', repeated: 'Dasselbe Spiel steht weiter oben in der Liste', heading: 'Eine Überschrift, kein Spiel', skipped: 'Von dir weggelassen',
      },
      find: 'Suchen', change: 'Ändern', skip: 'Weglassen',
      emptyTab: { open: 'Alles ist geklärt', ready: 'Noch ist kein Spiel bereit', leftOut: 'Keine Zeile wurde weggelassen' },
      add_one: '{{count, number}} Spiel hinzufügen', add_other: '{{count, number}} Spiele hinzufügen',
      undecided: {
        title_one: '{{count, number}} unklare Zeile weglassen?', title_other: '{{count, number}} unklare Zeilen weglassen?', message: 'Nur die Spiele unter „Bereit“ werden hinzugefügt.', cancel: 'Weiter prüfen',
      },
      done_one: '{{count, number}} Spiel ins Regal gestellt', done_other: '{{count, number}} Spiele ins Regal gestellt',
      discard: { title: 'Import verwerfen?', message: 'Es wurde nichts hinzugefügt.', confirm: 'Verwerfen' },
    },
    errors: {
      alreadyThere: 'Dieses Spiel steht schon in deinem Regal',
      full: 'In ein Regal passen höchstens {{limit, number}} Spiele',
      tooManyRows: 'Ein Import darf höchstens {{limit, number}} Zeilen haben. Teile die Liste auf',
      fileTooLarge: 'Die Datei ist größer als {{limit, number}} MB. Teile sie auf oder speichere sie als CSV',
      nothingToImport: 'Hier steht kein Titel. Schreib ein Spiel pro Zeile',
      noTitleColumn: 'Die Kopfzeile in Zeile {{line, number}} hat keine Spalte für den Titel. Füge eine namens „Titel“ hinzu',
      tooManyImports: 'Du kannst {{limit, number}} Listen pro Stunde prüfen. Versuch es später noch mal',
    },
    barcodes: {
      scan: 'Barcode scannen', aim: 'Halte den Barcode auf der Rückseite der Hülle in den Rahmen.',
      cameraNeeded: 'Zum Scannen brauchen wir die Kamera. Erlaube sie in den Einstellungen oder gib den Titel ein.',
      openSettings: 'Einstellungen öffnen', unknown: 'Diesen Barcode kennen wir noch nicht. Wähle das Spiel, dann merken wir ihn uns.',
      queue: {
        title: 'Barcodes', empty: 'Kein Barcode wartet', emptyHint: 'Ein Barcode wartet hier, solange ihn nur ein Mitglied zugeordnet hat oder sich Mitglieder widersprechen.', current: 'Führt derzeit zu {{title}}',
        members_one: '{{platform}}, laut {{count, number}} Mitglied', members_other: '{{platform}}, laut {{count, number}} Mitgliedern', confirm: 'Bestätigen', confirmNamed: '{{title}} bestätigen', other: 'Anderes Spiel', dismiss: 'Verwerfen',
      },
      errors: {
        invalid: 'Das ist nicht der Barcode einer Hülle. Scanne ihn noch einmal', tooMany: 'Du kannst {{limit, number}} Barcodes am Tag zuordnen. Versuch es morgen wieder',
      },
    },
  },
  swaps: {
    title: 'Tauschen',
    tabs: { matches: 'Treffer', open: 'Laufend', past: 'Beendet' },
    direct: 'Direkter Tausch', ringOf: '{{members, number}}er-Ringtausch', km: '{{km, number}} km', nearby: 'In der Nähe', you: 'Du', youGive: 'Du gibst', youGet: 'Du bekommst', to: 'an {{name}}', from: 'von {{name}}', giveTo: 'Das gibst du {{name}}', getFrom: 'Das bekommst du von {{name}}', youPay: 'Du zahlst {{amount}}', youReceive: 'Du bekommst {{amount}}', listedAt: 'Inseriert für {{amount}}', delivery: 'Du zahlst {{amount}} Versand',
    handover: { same_place: 'Treffen in der Nähe', in_person: 'Treffen, {{km, number}} km', cod: 'Per Post, {{km, number}} km' },
    legs: {
      given: 'Du gibst {{title}} an {{to}}.', received: '{{from}} gibt dir {{title}}.', other: '{{from}} gibt {{title}} an {{to}}.',
    },
    propose: { swap: 'Tausch vorschlagen', ring: 'Ringtausch vorschlagen' },
    forYour: '{{kind}}, für dein {{title}}',
    waitingForYou_one: '{{count, number}} Vorschlag wartet auf deine Antwort.', waitingForYou_other: '{{count, number}} Vorschläge warten auf deine Antwort.', show: 'Ansehen',
    distance: {
      chip: 'Treffen bis {{km, number}} km', title: 'Umkreis zum Tauschen', label: 'Wie weit würdest du für ein Treffen fahren?',
      hint: 'Ihr trefft euch nur, wenn der Weg für beide im Umkreis liegt. Bieten beide Anzeigen Versand an, gehen die Spiele von überall per Post.',
    },
    empty: {
      ads: {
        title: 'Tauschpartner finden sich von selbst',
        message: 'Inseriere ein Spiel zum Tausch und sag, was du suchst. Willst du Bens Spiel, Ben das von Cem und Cem deins, erscheint hier der Ringtausch.',
        action: 'Aus dem Regal inserieren',
      },
      wishes: {
        title: 'Was würdest du nehmen?', message: 'Deine Anzeigen sind offen für jedes Spiel. Setz die, die du suchst, auf deine Wunschliste.', action: 'Wunschliste öffnen',
      },
      none: {
        title: 'Noch kein Treffer', message: 'Mehr Wünsche, ein größerer Umkreis und Versand helfen. Zeig auch deine Wunschliste in deinen Anzeigen, dann können andere dich finden.', action: 'Wünsche hinzufügen',
      },
      open: { title: 'Nichts vorgeschlagen', message: 'Schlag einen deiner Treffer vor und verfolge hier die Antworten.' },
      past: { title: 'Noch nichts da', message: 'Hier steht jeder abgeschlossene oder aufgelöste Tausch.' },
    },
    demo: {
      title: 'Ein Tausch und ein Ringtausch warten auf dich',
      message: 'Die Demo inseriert zwei Spiele in deinem Namen. Ihre erfundenen Mitglieder suchen genau die und antworten sofort.',
      action: 'Zeig her',
    },
    status: {
      proposed: 'Wartet auf die anderen', yourTurn: 'Du bist dran', agreed: 'Vereinbart', completed: 'Abgeschlossen', dissolved: 'Aufgelöst',
    },
    reasons: {
      declined: 'Ein Mitglied hat abgelehnt.', backed_out: 'Ein Mitglied ist ausgestiegen.', expired: 'Nicht alle haben innerhalb von sieben Tagen geantwortet.', ad_gone: 'Eins der Spiele ist nicht mehr verfügbar.', ad_changed: 'Eine der Anzeigen wurde geändert.', unavailable: 'Ein Mitglied kann nicht mehr mitmachen.',
    },
    proposal: {
      title: 'Tausch', members: 'Wer dabei ist', accepted: 'Angenommen', undecided: 'Keine Antwort',
      deadline: 'Alle müssen bis {{date}} annehmen. Mit der letzten Zusage werden alle Spiele reserviert, und du siehst, an wen du dich wendest.',
      released: '{{reason}} Dafür ist nichts reserviert.', accept: 'Annehmen', decline: 'Ablehnen', back_out: 'Aussteigen',
      confirm: {
        decline: { title: 'Tausch ablehnen?', message: 'Er wird für alle aufgelöst und nicht wieder vorgeschlagen.' },
        back_out: { title: 'Aus dem Tausch aussteigen?', message: 'Er wird aufgelöst, und alle werden benachrichtigt.' },
      },
      findOthers: 'Andere Treffer ansehen',
    },
    wants: {
      title: 'Tauscht gegen', owned: 'Hast du', propose: 'Anbieten', proposeNamed: 'Anbieten: {{title}}', anyPlatform: 'Jede Plattform', showAll: 'Alle {{total, number}} zeigen',
    },
    errors: {
      notPossible: 'Dieser Tausch ist nicht mehr möglich. Eine Anzeige wurde geändert oder ist weg', ended: 'Dieser Vorschlag ist beendet', declinedBefore: 'Dieser Tausch wurde schon einmal abgelehnt', tooMany: 'Du kannst {{limit, number}} Tauschvorschläge am Tag machen. Versuch es morgen wieder',
    },
  },
  prices: {
    title: 'Fairer Preis', asking: 'Aktuell verlangt', askingRange: '{{low}} bis {{high}}',
    askingCount_one: '{{count, number}} Anzeige mit Preis', askingCount_other: '{{count, number}} Anzeigen, meist um {{median}}',
    paid: 'Wirklich bezahlt', paidCount_one: 'Mittlerer Preis aus {{count, number}} Verkauf', paidCount_other: 'Mittlerer Preis aus {{count, number}} Verkäufen',
    chart: 'Bezahlte Preise. {{bars}}', chartBar_one: '{{from}} bis unter {{to}}: {{count, number}} Verkauf.', chartBar_other: '{{from}} bis unter {{to}}: {{count, number}} Verkäufe.',
    noAsking: 'Gerade nennt keine Anzeige einen Preis.', noPaid: 'Bezahlte Preise erscheinen nach {{limit, number}} Verkäufen verschiedener Mitglieder.',
    wantedNearby_one: '{{count, number}} Mitglied im Umkreis von {{km, number}} km sucht dieses Spiel', wantedNearby_other: '{{count, number}} Mitglieder im Umkreis von {{km, number}} km suchen dieses Spiel',
    topUp: {
      title: 'Eine faire Zuzahlung', buyer: 'Nach diesen Zahlen würdest du {{amount}} zahlen.', seller: 'Nach diesen Zahlen würdest du {{amount}} bekommen.', even: 'Nach diesen Zahlen ist der Tausch ausgeglichen.', offered: 'Dein Spiel: {{figure}}', wanted: 'Das andere Spiel: {{figure}}',
      paid_one: '{{amount}}, aus {{count, number}} Verkauf', paid_other: '{{amount}}, aus {{count, number}} Verkäufen', asking_one: '{{amount}}, aus {{count, number}} Anzeige', asking_other: '{{amount}}, aus {{count, number}} Anzeigen', use: 'Zuzahlung übernehmen',
    },
    game: {
      title: 'Spiel', platform: 'Plattform', allPlatforms: 'Alle Plattformen', ads: 'Anzeigen', noAds: 'Noch bietet niemand dieses Spiel an', noAdsHint: 'Setz es auf deine Wunschliste und erfahre, wenn es so weit ist.', sell: 'Verkaufen', own: 'Habe ich',
    },
  },
};

export const mail: MailTexts = {
  layout: {
    service: 'Das ist eine Servicenachricht von Swapshelf. Antworten darauf werden nicht gelesen.',
    subscribed: 'Du bekommst diese E-Mail, weil du bei Swapshelf den E-Mail-Alarm eingeschaltet hast.',
    unsubscribe: 'E-Mail-Alarm ausschalten', townAndDistance: '{{town}}, {{km, number}} km entfernt', townNearby: '{{town}}, unter 1 km entfernt',
    inbox: {
      title: 'Testpostfach', about: 'Hier kommen die E-Mails dieser Seite an, die neueste zuerst. Nur dieser Computer kann das Postfach öffnen.', filter: 'Nur E-Mails an', refresh: 'Abrufen', to: 'An {{address}}', empty: 'Noch keine E-Mails. Fordere in der App einen Anmeldecode an und ruf dann noch einmal ab.',
    },
  },
  accounts: {
    signInCode: { subject: 'Dein Anmeldecode für Swapshelf', intro: 'Mit diesem Code meldest du dich bei Swapshelf an:' },
    contactCode: { subject: 'Bestätige deine Kontaktadresse bei Swapshelf', intro: 'Gib diesen Code in Swapshelf ein, um diese Adresse als Kontaktadresse zu nutzen:' },
    codeValidity: 'Der Code gilt einmal und für {{minutes}} Minuten. Gib ihn niemals weiter.',
    notYou: 'Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
    pages: { missing: 'Der Betreiber hat diese Seite noch nicht veröffentlicht.', back: 'Swapshelf öffnen' },
  },
  moderation: {
    hiddenAd: { subject: 'Deine Anzeige für {{title}} wurde ausgeblendet', body: 'Die Moderation hat deine Anzeige für {{title}} ausgeblendet, andere sehen sie also nicht mehr. Der Grund:' },
    hiddenMessage: { subject: 'Eine deiner Nachrichten wurde entfernt', body: 'Die Moderation hat eine Nachricht von dir entfernt. Der Grund:' },
    restoredAd: { subject: 'Deine Anzeige für {{title}} ist wieder da', body: 'Die Moderation hat deine Anzeige für {{title}} wiederhergestellt. Der Grund:' },
    restoredMessage: { subject: 'Deine Nachricht ist wieder da', body: 'Die Moderation hat eine Nachricht von dir wiederhergestellt. Der Grund:' },
    approved: { subject: 'Deine Anzeige für {{title}} wurde freigegeben', body: 'Die Moderation hat deine Anzeige für {{title}} geprüft und mit diesem Hinweis freigegeben:' },
    suspended: { subject: 'Dein Swapshelf-Konto ist gesperrt', body: 'Die Moderation hat dein Konto gesperrt. Du kannst dich nicht anmelden, und deine Anzeigen sind nicht online. Der Grund:' },
    reinstated: { subject: 'Dein Swapshelf-Konto ist wieder frei', body: 'Die Moderation hat deine Sperre aufgehoben. Deine Anzeigen bleiben pausiert, bis du sie aktivierst. Der Grund:' },
    afterReport: 'Diese Entscheidung hat ein Mensch nach einer Meldung getroffen.',
    afterWordList: 'Diese Entscheidung hat ein Mensch getroffen, nachdem ein automatischer Wortfilter die Anzeige angehalten hatte.',
    appeal: 'Wenn du sie für falsch hältst, schreib uns. Dann prüfen wir sie noch einmal.',
    contact: 'Kontakt aufnehmen', openAd: 'Anzeige öffnen', open: 'Swapshelf öffnen',
    outcome: {
      subject: 'Das Ergebnis deiner Meldung',
      thanks: {
        ad: 'Danke, dass du eine Anzeige für {{title}} gemeldet hast.', member: 'Danke, dass du ein Mitglied gemeldet hast.', message: 'Danke, dass du eine Nachricht gemeldet hast.',
      },
      hide: 'Die Moderation hat den Inhalt ausgeblendet. Der Grund:', suspend: 'Die Moderation hat das Mitglied gesperrt. Der Grund:', dismiss: 'Die Moderation hat den Fall geprüft und nicht eingegriffen. Der Grund:',
      gone: 'Das Mitglied hat sein Konto gelöscht. Damit ist auch weg, was du gemeldet hast.',
    },
  },
  curation: {
    added: {
      subject: '{{title}} ist jetzt im Katalog', body: 'Dein Vorschlag ist aufgenommen: Du kannst „{{title}}“ jetzt auswählen.', draft: 'Falls du schon eine Anzeige begonnen hast, wartet dein Entwurf auf dem Gerät, auf dem du ihn geschrieben hast.', button: 'Dieses Spiel verkaufen',
    },
    declined: { subject: 'Dein Vorschlag: {{title}}', body: 'Die Moderation hat deinen Vorschlag „{{title}}“ geprüft und nicht aufgenommen. Der Grund:' },
  },
  ads: {
    expired: {
      subject: 'Deine Anzeige für {{title}} ist abgelaufen',
      body: 'Deine Anzeige war {{days}} Tage online, deshalb haben wir sie pausiert. Andere sehen sie nicht mehr.',
      renew: 'Hast du das Spiel noch? Verlängere die Anzeige um {{days}} Tage, dann steht sie wieder ganz oben.',
      button: 'Anzeige verlängern',
    },
  },
  deals: {
    offer: {
      subject: {
        buy: '{{name}} möchte {{title}} kaufen', price: '{{name}} bietet {{amount}} für {{title}}', exchange: '{{name}} bietet einen Tausch für {{title}} an', counter: '{{name}} macht ein Gegenangebot für {{title}}',
      },
      exchange: 'Zum Tausch angeboten wird {{title}} ({{platform}}, {{condition}}).', in_person: 'Das Spiel wird abgeholt.', cod: 'Das Spiel wird per Nachnahme verschickt.', youPay: 'Du zahlst insgesamt {{amount}}.', youReceive: 'Du bekommst insgesamt {{amount}}.', even: 'Niemand zahlt etwas dazu.',
      deadline: 'Du hast {{days}} Tage Zeit, um anzunehmen, abzulehnen oder ein Gegenangebot zu machen.', button: 'Angebot beantworten',
    },
    accepted: {
      subject: '{{name}} hat dein Angebot für {{title}} angenommen', body: 'Der Deal steht: Das Spiel ist reserviert.', contact: 'Vereinbare die Übergabe mit {{name}} in der App oder schreib an {{address}}.', button: 'So geht es weiter',
    },
    declined: { subject: 'Das Angebot für {{title}} wurde abgelehnt', body: '{{name}} hat dein Angebot abgelehnt.', button: 'Chat öffnen' },
    cancelled: {
      subject: 'Der Deal für {{title}} wurde abgesagt', body: '{{name}} hat den Deal abgesagt.', waiting_one: 'Für dieses Spiel ist noch ein anderes Angebot offen.', waiting_other: 'Für dieses Spiel sind noch {{count}} andere Angebote offen.', button: 'Chat öffnen', waitingButton: 'Offene Angebote ansehen',
    },
    completed: {
      subject: 'Wie war dein Deal für {{title}}?', body: 'Dein Deal mit {{name}} ist abgeschlossen. Deine Bewertung hilft dem nächsten Mitglied.', button: '{{name}} bewerten',
    },
    unread: {
      subject_one: 'Du hast eine ungelesene Nachricht', subject_other: 'Du hast {{count}} ungelesene Nachrichten', thread_one: '{{name}} hat dir eine Nachricht zu {{title}} geschrieben.', thread_other: '{{name}} hat dir {{count}} Nachrichten zu {{title}} geschrieben.', button: 'Lesen und antworten',
    },
  },
  alerts: {
    subject: '{{title}} für {{platform}}: {{price}}', intro: 'Ein Spiel von deiner Wunschliste wird angeboten. Gute Funde sind schnell weg.', open: 'Anzeige ansehen', pushTitle: 'Von deiner Wunschliste: {{title}}',
    digest: {
      subject_one: '{{count, number}} weiterer Treffer für deine Wunschliste', subject_other: '{{count, number}} weitere Treffer für deine Wunschliste',
      intro_one: 'Wir schicken höchstens {{limit}} Alarme am Tag. Diese Anzeige kam danach und ist noch verfügbar.',
      intro_other: 'Wir schicken höchstens {{limit}} Alarme am Tag. Diese Anzeigen kamen danach und sind noch verfügbar.',
      more_one: 'Eine weitere wartet auf deiner Wunschliste.', more_other: '{{count, number}} weitere warten auf deiner Wunschliste.', open: 'Wunschliste öffnen',
    },
    unsubscribe: {
      ask: {
        title: 'E-Mail-Alarm ausschalten?', text: 'Du bekommst dann keine E-Mails mehr zu deiner Wunschliste. Die Liste bleibt, und E-Mails zu deinen Angeboten, Nachrichten und Anzeigen erreichen dich weiterhin.', action: 'E-Mail-Alarm ausschalten',
      },
      done: { title: 'Der E-Mail-Alarm ist aus', text: 'Du kannst ihn jederzeit in deinem Konto wieder einschalten.', action: 'Mein Konto öffnen' },
      broken: { title: 'Dieser Link funktioniert nicht', text: 'Vielleicht ist er unvollständig. Du kannst den E-Mail-Alarm auch in deinem Konto ausschalten.', action: 'Mein Konto öffnen' },
    },
  },
  swaps: {
    proposed: {
      subject: 'Ein Tausch für dich: {{received}} für dein {{given}}', swap: '{{name}} schlägt einen direkten Tausch vor.', ring: '{{name}} schlägt einen {{members, number}}er-Ringtausch vor: Alle geben ein Spiel ab und bekommen eins, das sie suchen.', next: 'Du hast sieben Tage Zeit für deine Antwort. Reserviert wird erst, wenn alle angenommen haben.', button: 'Annehmen oder ablehnen',
    },
    agreed: {
      subject: 'Vereinbart: Du bekommst {{received}}', swap: 'Ihr habt beide angenommen, und beide Spiele sind reserviert.', ring: 'Ihr habt alle {{members, number}} angenommen, und die Spiele sind reserviert.', next: 'Sprecht die Übergabe ab und bestätigt sie danach in Swapshelf.', button: 'Kontakte ansehen',
    },
    dissolved: {
      subject: 'Der Tausch für {{received}} fällt aus', swap: 'Aus dem Tausch von {{given}} gegen {{received}} wird nichts.', ring: 'Der Ringtausch, bei dem du {{received}} für dein {{given}} bekommen hättest, wurde aufgelöst.', next: 'Dafür ist nichts reserviert. Übergib oder verschicke dein Spiel nicht.', button: 'Andere Treffer ansehen',
    },
    digest: {
      heading: 'Neue Tauschtreffer für dich', intro: 'Diese Spiele könntest du für eins von deinen bekommen.', swap: 'Für dein {{given}}, im direkten Tausch', ring: 'Für dein {{given}}, im {{members, number}}er-Ringtausch', button: 'Treffer ansehen',
    },
  },
  sharing: { game: 'Kaufe oder tausche {{title}} gebraucht in deiner Nähe.', gameFrom: '{{title}} · ab {{price}}' },
};
