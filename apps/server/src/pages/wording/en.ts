export const en = {
  'mail.verify.subject': 'Verify your e-mail address',
  'mail.verify.lead':
    'Welcome to {{product}}. Verify your address, and you can host tables and ask for seats.',
  'mail.verify.note': 'The link works for three days. If you did not sign up, ignore this message.',
  'mail.reset.subject': 'Reset your password',
  'mail.reset.lead': 'Someone asked to reset the password of your {{product}} account.',
  'mail.reset.note':
    'The link works once, for an hour. If it was not you, ignore this message: your password stays as it is.',

  'link.continue': 'Continue in this browser',
  'link.dead': 'This link no longer works',
  'verify.action': 'Verify my address',
  'verify.title': 'Is this your address?',
  'verify.lead': 'Verify it, and you can host tables and ask for seats.',
  'verify.note': 'If you did not sign up, close this page.',
  'verify.done': 'Your address is verified',
  'verify.next': 'Go back to the app, and pick up where you left off.',
  'verify.dead':
    'It works for three days. Ask for a new one in the app, when you next host or join.',
  'reset.action': 'Choose a new password',
  'reset.lead': 'Saving it signs you out on every device.',
  'reset.label': 'New password',
  'reset.rule': 'Use at least {{min}} characters.',
  'reset.save': 'Save the password',
  'reset.done': 'Your password is changed',
  'reset.next': 'Go back to the app, and sign in with the new one.',
  'reset.dead': 'It works once, for an hour. Ask for a new one in the app, under Forgot password.',

  'invite.title': 'You are invited to a table',
  'invite.lead': 'Sign in to see whether it is still on and has a seat for you.',
  'invite.web': 'See the table',
  'invite.app': 'I have the app',
  'invite.note':
    '{{product}} seats travellers and newcomers at small hosted tables, for company and not for dating. New here? You sign up first, and then land on this table.',
  'invite.picture': 'A round table for {{seats}}',
  'invite.full': 'Full',
  'invite.lastSeat': '1 seat left',
  'invite.seatsLeft': '{{left}} seats left',

  'plan.title': '{{name}}’s plan',
  'plan.home': 'Home safe',
  'plan.homeSince': 'They tapped “I’m home safe” on {{when}}.',
  'plan.notHome': 'Not marked home yet',
  'plan.reload': 'Reload this page to see whether they have tapped “I’m home safe”.',
  'plan.where': 'Where',
  'plan.when': 'When',
  'plan.span': '{{start}} until {{end}}',
  'plan.zone': 'Local time ({{zone}})',
  'plan.unwatched':
    'Nobody monitors this page. If you are worried, contact them or the local emergency services.',
  'plan.ended': 'This link has ended',
  'plan.endedHelp': 'It was stopped or has expired. Ask the person who sent it to you.',
};
