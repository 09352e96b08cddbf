import type { BoardItem } from '../../domain/documents/types';
import type { Point } from '../../domain/surfaces/geometry';

/** What a screen lets its board do. */
export interface EditorFeatures {
  /** Shows the frame strip and playback. */
  isAnimated: boolean;
  canChangeSport: boolean;
  canChangeSurface: boolean;
  hasFormations: boolean;
  /** Offers the templates on an empty board. */
  onSelectTemplate?: (templateId: string) => void;
  onRename?: () => void;
  onDuplicateAsSport?: () => void;
}

export type EditorSheet =
  | {
      name:
        | 'menu'
        | 'surface'
        | 'formation'
        | 'templates'
        | 'frame'
        | 'legend'
        | 'image';
    }
  | { name: 'label' | 'color'; item: BoardItem }
  | { name: 'newText'; point: Point };
