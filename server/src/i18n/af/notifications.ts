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
  baby_report_approved: {
    title: '{{childName}} se dagverslag is gereed',
    body: 'Kyk hoe die dag op {{dateAf}} verloop het.',
  },
  baby_report_batch_submitted: {
    title: 'Dagverslae wag op goedkeuring',
    body: '{{authorName}} het {{reportCount}} ingedien.',
  },
  baby_report_returned: {
    title: '{{childName}} se dagverslag is teruggestuur',
    body: 'Maak die verslag van {{dateAf}} oop om te sien wat moet verander.',
  },
  baby_report_submitted: {
    title: '{{childName}} se dagverslag wag op goedkeuring',
    body: 'Die verslag is vir {{dateAf}}.',
  },
  incident_acknowledged: {
    title: '{{childName}} se voorvalverslag is geteken',
    body: '{{guardianName}} het ontvangs erken.',
  },
  incident_approved: {
    title: 'Lees en teken asseblief ’n voorvalverslag oor {{childName}}',
    body: 'Maak Dassie oop om te lees wat gebeur het. U handtekening bevestig net dat u ingelig is.',
  },
  incident_reminder: {
    title: 'Onthou asseblief om {{childName}} se voorvalverslag te teken',
    body: 'Die skool wag nog op u handtekening in Dassie.',
  },
  incident_returned: {
    title: '{{childName}} se voorvalverslag is teruggestuur',
    body: 'Maak dit oop om te sien wat moet verander, en teken dit dan weer.',
  },
  incident_submitted: {
    title: '{{childName}} se voorvalverslag wag op goedkeuring',
    body: 'Aangemeld deur {{authorName}}.',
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
  allergies_changed: {
    title: '{{childName}} se gesondheidsinligting het verander',
    body: '’n Ouer het dit bygewerk. Lees dit asseblief voor die volgende ete in Dassie.',
  },
  pickup_alert: {
    title: 'Afhaalwaarskuwing: iemand anders wou {{childName}} afhaal',
    body: 'Die persoon wat om {{time}} gekom het, was nie {{personName}} nie. Die afhaal is gekanselleer en die ouers is ingelig.',
  },
  pickup_logged: {
    title: '{{childName}} is afgehaal',
    body: '{{personName}} het {{childName}} om {{time}} afgehaal. Bel die skool dadelik as u dit nie verwag het nie.',
  },
  pickup_voided: {
    title: 'Iemand anders wou {{childName}} afhaal',
    body: 'Die persoon wat om {{time}} gekom het, was nie {{personName}} nie, en die afhaal is gekanselleer. Bel asseblief die skool en laat daardie kode vervang.',
  },
  deletion_requested: {
    title: '{{userName}} het ’n skrapversoek gestuur',
    body: 'Handel die versoek asseblief voor {{dateAf}} af. Op daardie dag doen Dassie dit vir u.',
  },
  deletion_reminder: {
    title: 'Onthou: die sperdatum vir {{userName}} se skrapversoek is naby',
    body: 'Dassie handel dit op {{dateAf}} af, tensy u dit vroeër doen.',
  },
  deletion_completed: {
    title: '’n Skrapversoek is afgehandel',
    body: 'Maak dit oop om te sien watter rekords die skool bewaar, en tot wanneer.',
  },
  guardian_missing: {
    title: '{{childName}} het geen voog in Dassie nie',
    body: 'Die enigste voog se rekening is geskrap. Nooi ’n voog uit en gaan die noodkontakte na.',
  },
  school_closed: {
    title: 'U skool is in Dassie gesluit',
    body: 'Al die rekords word op {{dateAf}} uitgewis. Voor daardie dag kan ’n skoolhoof dit uitvoer of die skool heropen.',
  },
  school_erasure_reminder: {
    title: 'U skool se rekords word op {{dateAf}} uitgewis',
    body: 'Voor daardie dag kan u dit nog uitvoer of die skool heropen. Daarna kan dit nie herwin word nie.',
  },
  school_reopened: {
    title: 'U skool is heropen',
    body: 'Dit word nie uitgewis nie, en personeel en ouers kan weer aanmeld.',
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
