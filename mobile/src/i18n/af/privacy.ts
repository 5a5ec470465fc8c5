export const privacy = {
  title: 'Privaatheid',
  personalTitle: 'My privaatheid',
  personalHint: 'Laai jou data af of skrap dit',
  schoolTitle: 'Privaatheid en data',
  downloadProgress: 'Laai af: {{size}} MB',
  downloadFailed:
    'Die lêer het nie klaar afgelaai nie. Kyk na jou verbinding en die spasie op hierdie foon, en probeer weer.',
  archives: {
    personal: {
      title: '’n Kopie van jou data',
      message: 'Een ZIP-lêer met jou eie besonderhede, en jou kinders se bywoning, goedgekeurde verslae en foto’s.',
      action: 'Laai my data af',
      fileName: 'Dassie my inligting.zip',
    },
    school: {
      title: '’n Kopie van alle rekords',
      message:
        'Een ZIP-lêer met sigblaaie, verslae en foto’s. Dit kan groot wees. Gebruik dus wi-fi en hou hierdie skerm oop.',
      action: 'Voer die hele skool uit',
      fileName: 'Dassie skooluitvoer.zip',
    },
    retained: {
      title: 'Lees hierdie rekords',
      message: 'Dit is in een ZIP-lêer. Dassie wis elke rekord op sy datum uit.',
      action: 'Laai die rekords af',
      fileName: 'Dassie bewaarde rekords.zip',
    },
  },
  closing: {
    title: 'Sluit die skool',
    hint: 'Wis alles ná 30 dae uit',
    effects: {
      access: {
        title: 'Toegang eindig dadelik',
        text: 'Onderwysers, ouers en kioske word afgemeld, en kennisgewings oor afwesigheid stop. Sê eers vir almal.',
      },
      reopening: { title: 'Jy het 30 dae', text: '’n Skoolhoof kan nog die rekords uitvoer of die skool heropen.' },
      erasure: { title: 'Dan word alles uitgewis', text: 'Ook registers en voorvalverslae wat jy later nodig kan hê.' },
    },
    confirmTitle: 'Sluit die skool?',
    typeName: 'Tik “{{schoolName}}” om te bevestig.',
    confirm: 'Sluit dit nou',
  },
  closed: {
    title: 'Hierdie skool is gesluit',
    erasureDate: 'Alles word op {{date}} uitgewis',
    message: 'Tot dan kan net skoolhoofde aanmeld. Heropen die skool om aan te gaan waar julle opgehou het.',
    reopen: 'Heropen die skool',
  },
};
