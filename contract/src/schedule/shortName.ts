const MIN_LETTERS = 4;

/** Abbreviates the words that would break across lines: `Programación` in 8 is `Program.` */
export function shortName(name: string, lettersPerLine: number): string {
  const room = Math.max(MIN_LETTERS, Math.floor(lettersPerLine));
  return name
    .split(' ')
    .map(word =>
      word.length > room
        ? `${word.slice(0, room - 1).replace(/(.)[aeiouáéíóú]+$/i, '$1')}.`
        : word,
    )
    .join(' ');
}
