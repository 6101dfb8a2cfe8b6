/**
 * The privacy policy. A section with `platform` applies only there, and About
 * lists each `sentDataSummary`. After a change, publish the web page again and
 * compare the store answers in docs/store-review.md.
 */
export const PRIVACY_POLICY_SECTIONS = [
  {
    title: 'In short',
    paragraphs: [
      "Emberbeat has no account and no adverts. We don't sell your data, and we don't track you across other apps or websites.",
    ],
  },
  {
    title: 'What stays on your phone',
    paragraphs: [
      'Your settings, chosen lights, scenes, moods and palettes, how your lights looked before a show, and a list of up to 200 recent errors. We see that list only if you share it with us.',
    ],
  },
  {
    title: 'Sound and calls',
    paragraphs: [
      'The microphone is used only to find the beat and to show how loud the room is. Sound is never saved or sent anywhere.',
      "The app notices when you're on a call so that it can pause your show. It can't see who is calling or hear the call.",
    ],
  },
  {
    title: 'Apple Home and Apple Intelligence',
    platform: 'ios',
    paragraphs: [
      'The app reads the names of your homes, rooms and lights from Apple Home, and reads and changes your lights through it. None of this reaches us. You can turn off Home Data in Settings at any time.',
      'AI Create uses the Apple Intelligence model on your phone, so your moods are not sent anywhere.',
    ],
  },
  {
    title: 'Google Home',
    platform: 'android',
    sentDataSummary: 'Changes to your lights go through Google Home.',
    paragraphs: [
      "The app reads the names of your home, rooms and lights from Google Home, and reads and changes your lights through it. That can pass through Google's servers and those of your lights' maker, under their privacy policies. None of it reaches us. You can remove Emberbeat's access in your Google Account at any time.",
    ],
  },
  {
    title: 'AI Create and Google',
    platform: 'android',
    sentDataSummary:
      "AI Create's ML Kit sends Google usage reports, without your moods.",
    paragraphs: [
      "AI Create runs on your phone through Google's ML Kit, so your moods and scenes are not sent anywhere.",
      "ML Kit does send Google reports on how it is used and how well it works: your phone's model and system version, the app's version, codes for your phone or this copy of the app, timings and errors. Google keeps them under its own privacy policy.",
    ],
  },
  {
    title: 'Buying the unlock',
    sentDataSummary:
      'To check an unlock, we send our server your receipt and a random code.',
    paragraphs: [
      "You pay through your phone's app store, so we never see your name or card. When you buy or restore, the app sends our server the receipt and your support code, a random code for this copy of the app, over an encrypted connection. Our server checks the receipt with the store.",
      'We keep which store it was, a reference to the purchase, your support code, whether the purchase is valid and when we checked. If a check fails, our server logs your support code and the reason. It uses your internet address briefly to limit requests, and does not store it.',
    ],
  },
  {
    title: 'Web links',
    sentDataSummary:
      'Branch, which opens our web links, gets basic details of your phone when you first open the app or follow a link, with tracking off.',
    paragraphs: [
      'Our web links open the app through a service called Branch, with its tracking turned off. When you first open the app, and when you follow one of those links, Branch can receive the link, your internet address, a code for your phone, and details such as its model, system version and language. It gets no advertising identifier. Branch keeps this under its own privacy policy.',
    ],
  },
  {
    title: 'Web links on iPhone',
    platform: 'ios',
    sentDataSummary:
      "The first time, it also gets the app's App Store receipt and Apple's code for the download.",
    paragraphs: [
      "When you first open the app, Branch also receives the app's App Store receipt, which can show that you bought the unlock, and a code from Apple that shows whether an App Store advert led to your download. Neither holds your name or card.",
    ],
  },
  {
    title: 'How long data is kept',
    paragraphs: [
      'Data on your phone stays until you delete it or the app. A backup of your phone may keep a copy.',
      'The record of your purchase stays on our server until you ask us to delete it.',
    ],
  },
  {
    title: 'Deleting your data',
    paragraphs: [
      'Delete the app to remove its data from your phone. To see or delete what our server holds, use Contact us in the app first, which puts your support code in the email. Your unlock keeps working, and restoring it later makes a new record.',
      'If you write to us, we use your email address and message only to help you.',
    ],
  },
];
