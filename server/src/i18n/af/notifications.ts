export const notifications = {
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
  trial_ended: {
    title: 'Die gratis proeftydperk is verby',
    body: 'U skool is nou op Standaard, en al u rekords is steeds hier. U kan Professioneel in Skoolinstellings kies.',
  },
  trial_ending: {
    title: 'Die gratis proeftydperk eindig binnekort',
    body: 'Dae oor: {{dayCount}}. Kies ’n plan in Skoolinstellings, anders skuif u skool na Standaard.',
  },
};
