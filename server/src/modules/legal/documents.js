export const TERMS = {
  title: 'Terms of Use',
  summary:
    'Trestle is a free calendar and roster app for youth fraternal chapters. It is independent of DeMolay, Job’s Daughters and Rainbow for Girls. By using it you agree to these terms.',
  sections: {
    'Your account': [
      'You must be 13 or older to have an account. If you are under 18, use Trestle with a parent’s or guardian’s permission.',
      'Use your real name, and keep your password and codes to yourself.',
    ],
    Families: [
      'Add a child under Family only if you are their parent or guardian. You accept these terms for them, and you choose who their second guardian is.',
    ],
    'What you post': [
      'Events, posters and notes stay yours. You let Trestle store them and show them to the people who can see that calendar.',
      'Post only what you have the right to share. Nothing unlawful, hateful, sexual, harassing or misleading is allowed, and neither is someone else’s private information.',
    ],
    Advisors: [
      'Advisors decide who joins their chapter and what is public, and can remove or block a member or a guardian. They may use members’ contact details for chapter business only.',
    ],
    'Reports and removal': [
      'Anyone signed in can report an event or a calendar. We can take down events and calendars that break these terms.',
    ],
    'No guarantees': [
      'Chapters run their own events and are responsible for them. Trestle is provided as it is: reminders and notices can be late or fail, so check important details with your chapter.',
    ],
    Leaving: [
      'You can delete your account at any time. Events you wrote stay with the chapter, without your name.',
    ],
  },
};

export const PRIVACY_POLICY = {
  title: 'Privacy Policy',
  summary:
    'Trestle keeps only what it needs to run your chapter’s calendar. It has no advertising and no analytics, and your information is never sold.',
  sections: {
    'What we keep': [
      'Your name, birth month and year, and email address. If you add them: your phone number, your home ZIP code, a scrambled form of your password, and the identifier that Apple or Google gives us. Apple also gives us a token, which we use only to disconnect Trestle when you leave.',
      'What you do in the app: calendars you follow or join, offices, RSVPs, bookmarks, reminders, attendance, service hours, settings, and the events, posters, suggestions, requests and reports you send.',
      'A chapter’s record that it declined, removed or blocked you.',
      'A report, until an administrator has handled it and it is 90 days old.',
      'The model of each signed-in device, when it was last used, and the token that lets us send it notifications.',
      'Your notifications from the last 90 days and whether you read them, and your time zone, so that a digest arrives in the morning.',
    ],
    'What stays on your device': [
      'Your location sorts nearby chapters on your device and is never sent to us. A guest’s follows are saved only on the device.',
      'Event drafts stay on your device until you publish them, except for their posters. The camera reads QR codes on the device, and nothing from your phone’s own calendar is sent to us.',
      'Location and other hidden details are removed from posters when they are uploaded.',
    ],
    'Who sees it': [
      'Members of a chapter you join, and their guardians, see your name, roles, offices and RSVPs. Its advisors also see your email and phone number, from the time you ask to join, and whether you are 18 or older. They never see your birthday or ZIP code.',
      'Whoever reviews a chapter’s requests or suggestions sees yours, with your name and note. Editors can see who last changed an event.',
      'If you hold an office on a public calendar, anyone can see your first name and last initial. If you answer a public event, that chapter’s members see your name, and everyone else sees only how many are going.',
      'People whom your chapter lets record hours see your attendance and service hours, and can export them. Trestle’s administrators see the reports and calendar requests you send, with your name. A calendar request also shows your email and whether you are 18 or older.',
    ],
    'Other services': [
      'The services that deliver our emails and texts receive your address or number and the message. Apple or Google receives each notification in order to deliver it to your device.',
      'Maps come from Apple or Google, which learns the area that is shown. Tapping a venue passes its address to your maps app.',
      'Events you add to your phone’s calendar go wherever that calendar syncs. Anyone with your subscription link can read its events, so keep it to yourself.',
    ],
    Texts: [
      'We text only sign-in codes and security alerts. Message and data rates may apply. Reply STOP to end them, or START to get them again.',
    ],
    Children: [
      'Children under 13 can’t create an account. If one tries, we discard what they entered.',
      'A parent or guardian can add a child under Family. We keep the child’s name and birth month and year, and their memberships, offices, RSVPs, attendance and service hours. A child has no email, phone number or sign-in, and their notifications go to their guardians.',
      'Members of a chapter see the name of a child who joins it or is RSVPed to its events. Its advisors also see each guardian’s name, email and phone number, from the time a guardian asks to join. A child is never named publicly.',
      'A guardian can review, correct or delete a child’s profile at any time under Family, share it with a second guardian, and from age 13 turn it into the child’s own account. Deleting the last guardian’s account deletes the child’s profile too.',
    ],
    'Deleting your account': [
      'Deleting your account signs you out everywhere and hides you from your chapters at once. Your information is erased within 30 days. Events, posters and reports you sent stay, without your name. If you replied STOP, we keep that number, so that it isn’t texted again.',
    ],
  },
};
