import ShareIcon from 'lucide-react-native/icons/share';
import { useRef, useState, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type Svg from 'react-native-svg';
import type { Drawing } from '../../domain/shapes/types';
import type { Size } from '../../domain/surfaces/viewport';
import { useServices } from '../../hooks/useServices';
import { radii, spacing } from '../../theme';
import { Button, ErrorText, Sheet } from '../ui';
import { ShapeCanvas } from './ShapeCanvas';

const IMAGE_WIDTH_PIXELS = 1080;
const PREVIEW_HEIGHT_RATIO = 0.55;
const MAX_PREVIEW_WIDTH = 600;

function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

function encodePng(svg: Svg, size: Size): Promise<string> {
  return new Promise((resolve, reject) => {
    svg.toDataURL(
      base64 =>
        base64 ? resolve(base64) : reject(new Error('toDataURL gave no data')),
      scaleSize(size, IMAGE_WIDTH_PIXELS / size.width),
    );
  });
}

function ImagePreview({ drawing, ref }: { drawing: Drawing; ref: Ref<Svg> }) {
  const window = useWindowDimensions();
  const scale = Math.min(
    Math.min(MAX_PREVIEW_WIDTH, window.width - 2 * spacing.lg) /
      drawing.size.width,
    (window.height * PREVIEW_HEIGHT_RATIO) / drawing.size.height,
  );
  return (
    <View
      accessible
      role="img"
      aria-label="Image preview"
      style={styles.preview}
    >
      <ShapeCanvas
        ref={ref}
        {...drawing}
        displaySize={scaleSize(drawing.size, scale)}
      />
    </View>
  );
}

interface ShareImageSheetProps {
  /** The sheet is open while there is a drawing. */
  drawing: Drawing | undefined;
  /** Without an extension. */
  fileName: string;
  onClose: () => void;
}

/** Previews a drawing and shares it as a PNG. Android can encode an `<Svg>` only after drawing it on screen. */
export function ShareImageSheet({
  drawing,
  fileName,
  onClose,
}: ShareImageSheetProps) {
  const { share } = useServices();
  const svgRef = useRef<Svg>(null);
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  async function shareImage() {
    if (!drawing || !svgRef.current) {
      return;
    }
    setStatus('sharing');
    try {
      const base64 = await encodePng(svgRef.current, drawing.size);
      await share.sharePng({ base64, fileName });
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Sheet
      title="Share as an image"
      isOpen={drawing !== undefined}
      onClose={() => {
        setStatus('idle');
        onClose();
      }}
      footer={
        <>
          {status === 'failed' && (
            <ErrorText
              message="The image could not be shared. Try again."
              align="center"
            />
          )}
          <Button
            label="Share image"
            icon={ShareIcon}
            isLoading={status === 'sharing'}
            onPress={shareImage}
          />
        </>
      }
    >
      {drawing && <ImagePreview ref={svgRef} drawing={drawing} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
