export const privacy = {
  erasedName: 'Naam verwyder',
  archives: {
    personal: {
      title: 'My data',
      description:
        'tables: u besonderhede en wat u oor u kinders mag lees. Die lêers maak in Excel of Google Sheets oop.\nreports: u kinders se goedgekeurde verslae.\nmedia: foto’s en u handtekeninge.\n\nHierdie lêers bevat persoonlike inligting. Bêre dit op ’n veilige plek.',
    },
    school: {
      title: 'Skooluitvoer',
      description:
        'tables: een CSV-lêer vir elke soort rekord. Die id-kolomme verbind hulle.\nreports: elke goedgekeurde verslag, in Engels en Afrikaans.\nmedia: foto’s, handtekeninge en stemnotas, per kind.\nretained: rekords wat ná ’n skrapping bewaar word.\n\nWagwoorde, PIN’s, afhaalkodes en foto’s sonder toestemming is weggelaat. Hierdie lêers bevat kinders se persoonlike inligting. Bêre dit op ’n veilige plek.',
    },
    retained: {
      title: 'Bewaarde rekords',
      description:
        'Die bywoning, voorvalverslae en personeelure wat die skool ná ’n skrapping bewaar. Dit is net vir skoolhoofde. Skrap hierdie kopie wanneer u dit nie meer nodig het nie.',
    },
  },
  confirmation: {
    title: 'U inligting is geskrap',
    introduction: 'U skrapversoek is op {{date}} afgehandel. U kan nie meer by hierdie skool aanmeld nie.',
    erasedHeading: 'Wat uitgewis is:',
    erasedAccount: 'U rekening, kontakbesonderhede en kennisgewings.',
    erasedGuardianRecords: 'U fototoestemmings, u afhaalkodes en die afhaalpersone wat u bygevoeg het.',
    erasedStaffRecords: 'U verlof, kwalifikasies, skofte, PIN en personeelkaart.',
    erasedChild: '{{firstName}} se profiel, gesondheidsinligting, foto’s, notas, vorderingsverslae en dagverslae.',
    retainedHeading: 'Wat bewaar word:',
    retainedHours: 'U werksure, net vir skoolhoofde, tot {{purgeDate}}.',
    retainedChild:
      '{{firstName}} se bywoning en enige voorvalverslae, net vir skoolhoofde, tot {{purgeDate}}. Enige verslag van ’n besering word tot {{injuryPurgeDate}} bewaar.',
    remainingChild: '{{firstName}} se rekord en noodkontakte, solank die skool daardie rekord hou.',
    remainingMentions:
      'Enige voorvalverslag of veiligheidsinligting in ’n kind se rekord waarin u genoem word, solank die skool daardie rekord hou.',
  },
};
