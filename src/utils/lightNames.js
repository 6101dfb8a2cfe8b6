// About this many characters fit under a bulb on Live Show.
const MAX_SHORT_NAME_LENGTH = 8;

const splitWords = name => name.trim().split(/\s+/);

const isNumber = word => /^\d+$/.test(word);

const hasWord = (wordSet, word) => wordSet.has(word.toLowerCase());

// Every word in over half of the other names gets the same count, so that the
// leftmost of them, usually the brand, is removed first.
function countUses(word, otherWordSets) {
  const useCount = otherWordSets.filter(wordSet =>
    hasWord(wordSet, word),
  ).length;
  return Math.min(useCount, (otherWordSets.length + 1) / 2);
}

/** Returns `words` without the most widely shared word that is not needed, or null. */
function removeSharedWord(words, otherWordSets) {
  const [bestCandidate] = words
    .map((word, index) => ({
      useCount: countUses(word, otherWordSets),
      otherWords: words.filter((_word, otherIndex) => otherIndex !== index),
    }))
    .filter(({useCount, otherWords}) => {
      const isAmbiguous = otherWordSets.some(wordSet =>
        otherWords.every(word => hasWord(wordSet, word)),
      );
      return useCount > 0 && !isAmbiguous && !otherWords.every(isNumber);
    })
    .sort((first, second) => second.useCount - first.useCount);
  return bestCandidate?.otherWords ?? null;
}

function shortenName(name, otherWordSets) {
  if (name.length <= MAX_SHORT_NAME_LENGTH) {
    return name;
  }
  const words = removeSharedWord(splitWords(name), otherWordSets);
  if (!words) {
    return name;
  }
  const [firstCharacter, ...otherCharacters] = words.join(' ');
  const shorterName = firstCharacter.toUpperCase() + otherCharacters.join('');
  return shortenName(shorterName, otherWordSets);
}

/** Reduces each long name to the words that distinguish it: "Hue color lamp 7" to "Lamp 7". */
export function getShortLightNames(names) {
  const wordSets = names.map(name => new Set(splitWords(name.toLowerCase())));
  return names.map((name, index) =>
    shortenName(
      name,
      wordSets.filter((_wordSet, otherIndex) => otherIndex !== index),
    ),
  );
}
