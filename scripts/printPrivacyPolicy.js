// Prints the policy for both platforms as Markdown, to publish at PRIVACY_POLICY_URL.
import {PRIVACY_POLICY_SECTIONS} from '../src/constants/privacyPolicy';

const blocks = PRIVACY_POLICY_SECTIONS.flatMap(({title, paragraphs}) => [
  `## ${title}`,
  ...paragraphs,
]);
process.stdout.write(`# Emberbeat privacy policy\n\n${blocks.join('\n\n')}\n`);
