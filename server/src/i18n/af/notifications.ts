export const notifications = {
  absence_reported: {
    title: '{{childName}} sal afwesig wees',
    body: '’n Ouer het ’n afwesigheid vanaf {{dateAf}} aangemeld.',
  },
  attendance_absent: {
    title: '{{childName}} is nie teenwoordig gemerk nie',
    body: '{{childName}} is op {{dateAf}} nie teen {{absenceCutoff}} teenwoordig gemerk nie en is as afwesig aangeteken. Kontak asseblief die skool as u kind daar moet wees.',
  },
  attendance_corrected: {
    title: 'Regstelling: {{childName}} het skool toe gekom',
    body: 'Die register wys nou dat {{childName}} op {{dateAf}} by die skool was. Ignoreer asseblief die vorige kennisgewing.',
  },
  register_reminder: {
    title: 'Voltooi {{className}} se register voor {{absenceCutoff}}',
    body: 'Nog nie gemerk nie: {{unmarkedCount}}. Om {{absenceCutoff}} word hulle afwesig gemerk en hul ouers in kennis gestel.',
  },
  assessment_approved: {
    title: '{{childName}} se vorderingsverslag is gereed',
    body: 'Die verslag vir kwartaal {{term}} kan nou in Dassie gelees word.',
  },
  assessment_returned: {
    title: '{{childName}} se verslag is teruggestuur',
    body: 'Maak die verslag vir kwartaal {{term}} oop om te sien wat moet verander.',
  },
  assessment_submitted: {
    title: '{{childName}} se verslag wag op goedkeuring',
    body: '{{templateNameAf}}, kwartaal {{term}}.',
  },
  leave_requested: {
    title: '{{userName}} het verlof aangevra',
    body: 'Vanaf {{dateAf}}. Werksdae: {{dayCount}}.',
  },
  leave_approved: {
    title: 'U verlof is goedgekeur',
    body: 'Vanaf {{dateAf}}. Werksdae: {{dayCount}}.',
  },
  leave_declined: {
    title: 'U verlof is afgekeur',
    body: 'U aansoek om verlof vanaf {{dateAf}} is nie goedgekeur nie.',
  },
  leave_cancelled: {
    title: '{{userName}} se verlof is gekanselleer',
    body: 'Die verlof vanaf {{dateAf}} geld nie meer nie.',
  },
  qualification_expiring: {
    title: '{{userName}} se kwalifikasie verval binnekort',
    body: '{{name}} verval op {{dateAf}}.',
  },
  qualification_expired: {
    title: '{{userName}} se kwalifikasie het verval',
    body: '{{name}} het op {{dateAf}} verval.',
  },
  trial_ended: {
    title: 'Die gratis proeftydperk is verby',
    body: 'U skool is nou op Standaard, en al u rekords is steeds hier. U kan Professioneel in Skoolinstellings kies.',
  },
  trial_ending: {
    title: 'Die gratis proeftydperk eindig binnekort',
    body: 'Dae oor: {{dayCount}}. Kies ’n plan in Skoolinstellings, anders skuif u skool na Standaard.',
  },
};
