export const privacyNotice = {
  title: 'Privaatheidskennisgewing',
  heading: 'Hoe u inligting gebruik word',
  sections: {
    responsibility: {
      title: 'U skool is verantwoordelik',
      text: 'U skool besluit wat in Dassie aangeteken word, en is die verantwoordelike party ingevolge die Wet op die Beskerming van Persoonlike Inligting (POPIA). Rig enige vraag aan die skoolhoof.',
    },
    collection: {
      title: 'Wat aangeteken word, en waarom',
      text: 'Om u kind te versorg en te onderrig: die kind se naam, geboortedatum, bywoning, vordering, onderwysers se notas, daaglikse sorg, voorvalle, gesondheidsinligting, noodkontakte en wie die kind afhaal. ’n ID-nommer is opsioneel.\n\nOm u te bereik: u naam, e-posadres en taal, wat ’n rekening nodig het, en u selnommer as u dit gee.\n\nVir personeel: ook ure, skofte, verlof en kwalifikasies.',
    },
    access: {
      title: 'Wie dit kan sien',
      text: 'Personeel sien die kinders van hul eie skool. Ouers sien net hul eie kinders, en nooit ’n ander voog se kontakbesonderhede nie. Elke keer dat iemand ’n kind se ID-nommer of mediese fonds sien, word dit aangeteken. Dassie het geen advertensies of nasporing nie.',
    },
    photos: {
      title: 'Foto’s is u keuse',
      text: 'Foto’s van u kind is afgeskakel totdat u toestemming gee. As u of ’n ander voog dit terugtrek, word die foto’s dadelik versteek. Foto’s wat as bewys van ’n voorval dien, het nie toestemming nodig nie.',
    },
    operators: {
      title: 'Dienste wat help',
      text: 'Rekords word gestoor op die Dassie-bediener wat u skool gebruik. E-posse gaan deur ’n e-posdiens, en bevat geen mediese besonderhede of ID-nommers nie.\n\nAs ’n onderwyser KI vra om ’n opmerking op te stel, kry die KI-diens u kind se voornaam, vaardighede en beoordelings. As ’n onderwyser ’n stemnota laat uittik, kry die diens daardie opname. Hierdie dienste kan buite Suid-Afrika wees.',
    },
    device: {
      title: 'Op u foon',
      text: 'Dassie hou ’n kopie van wat u oopgemaak het, sodat dit sonder sein werk. Daardie kopie bevat geen ID-nommers nie, en word verwyder wanneer u afmeld. Die kamera en mikrofoon word net gebruik wanneer u dit kies.',
    },
    retention: {
      title: 'Hoe lank dit bewaar word',
      text: 'Rekords bly totdat dit op versoek geskrap word, of tot 30 dae nadat die skool sy rekening sluit. ’n Ingeskrewe kind se rekord bly.\n\nNá ’n skrapping kan net skoolhoofde die bywoning, voorvalle en personeelure lees. Dit word ná 3 jaar uitgewis, en die verslag van ’n besering wanneer die kind 19 word.',
    },
    rights: {
      title: 'U regte',
      text: 'Onder My rekening kan u u besonderhede regstel, u data aflaai en vra dat dit geskrap word, wat hoogstens 30 dae neem. U kan ook by die skoolhoof beswaar maak teen hoe u inligting gebruik word, of by Suid-Afrika se Inligtingsreguleerder kla.',
    },
  },
};
