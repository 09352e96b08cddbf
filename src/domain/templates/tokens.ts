import type { TemplateToken } from './types';

export function defineTeamA(
  label: string,
  x: number,
  y: number,
): TemplateToken {
  return { type: 'playerA', label, at: [x, y] };
}

export function defineTeamB(
  label: string,
  x: number,
  y: number,
): TemplateToken {
  return { type: 'playerB', label, at: [x, y] };
}

export function defineGoalkeeper(x: number, y = 0, label = '1'): TemplateToken {
  return { type: 'goalkeeper', label, at: [x, y] };
}

export function defineCone(x: number, y: number): TemplateToken {
  return { type: 'cone', at: [x, y] };
}
