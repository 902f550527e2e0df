const CAPITALS_PER_LETTER = 0.86;

/**
 * Abbreviates the words that would break across lines: `Programación` in 8 is
 * `Program.` Numbers stay whole, since part of one names another room.
 */
export function shortName(name: string, lettersPerLine: number): string {
  const isInCapitals = name === name.toUpperCase();
  const room = Math.floor(
    lettersPerLine * (isInCapitals ? CAPITALS_PER_LETTER : 1),
  );
  return name
    .split(' ')
    .map(word =>
      word.length > room && !/\d/.test(word)
        ? `${word.slice(0, room - 1).replace(/(.)[aeiouáéíóú]+$/i, '$1')}.`
        : word,
    )
    .join(' ');
}
