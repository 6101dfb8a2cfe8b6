/**
 * The privacy policy. A section with `platform` applies only there. Keep it in
 * agreement with the page at PRIVACY_POLICY_URL and with docs/store-review.md.
 */
export const PRIVACY_POLICY_SECTIONS = [
  {
    title: 'What stays on your phone',
    paragraphs: [
      'Your settings, chosen lights, scenes, palettes and a list of recent errors. There is no account, and we never receive any of these unless you send them to us.',
    ],
  },
];
