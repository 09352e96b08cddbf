import { foldText } from '../text';

export type PlayingLine = 'goal' | 'defence' | 'midfield' | 'attack';

/** Position names in English, and the common ones in Portuguese, Spanish, French and German. */
const PATTERNS_BY_LINE: Record<PlayingLine, RegExp> = {
  goal: /^(gk|g|gr|tw|goal ?(keeper|tender|ie)|keeper|guarda redes|goleiro|portero|gardien|torwart)s?$/,
  defence:
    /^(d|df|def|[clr]b|[lr]wb|[lr]d|defen[cs]e|defender|defenseman|((left|right|cent(re|er)|full|wing) ?)?back|sweeper|fixo|defesa|defensa|defenseur|abwehr)s?$/,
  midfield:
    /^(m|mf|mid|[cdalr]m|c[da]m|((left|right|central|defensive|attacking) )?midfield(er)?|playmaker|[ps]g|((point|shooting) )?guard|ala|medio|milieu|mittelfeld)s?$/,
  attack:
    /^(f|fw|fwd|st|cf|[lr]w|[sp]f|c|p|cent(re|er)|((cent(re|er)|small|power) )?forward|striker|attack(er)?|((left|right) )?wing(er)?|pivot?|avancado|delantero|attaquant|sturm)s?$/,
};

const LINES = Object.keys(PATTERNS_BY_LINE) as PlayingLine[];

/** Basketball's positions 1 to 5. */
const BASKETBALL_PATTERNS = [
  /^(pg|point guard)$/,
  /^(sg|shooting guard)$/,
  /^(sf|small forward)$/,
  /^(pf|power forward)$/,
  /^(c|cent(re|er)|pivot?)$/,
];

function normalizePosition(position: string | undefined): string {
  const [first = ''] = foldText(position ?? '').split('/');
  return first.replace(/[-.\s]+/g, ' ').trim();
}

/** The number from 1 to 5 that basketball gives a position such as "PG" or "Centre". */
export function getBasketballNumber(
  position: string | undefined,
): number | undefined {
  const text = normalizePosition(position);
  const index = BASKETBALL_PATTERNS.findIndex(pattern => pattern.test(text));
  return index >= 0 ? index + 1 : undefined;
}

/** The line that a position such as "Left back" or "GK" plays in. For "CB/RB" it is that of the first. */
export function getPlayingLine(
  position: string | undefined,
): PlayingLine | undefined {
  const text = normalizePosition(position);
  return LINES.find(line => PATTERNS_BY_LINE[line].test(text));
}
