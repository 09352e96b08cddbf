import { Text, type TextProps } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface ErrorTextProps extends Pick<TextProps, 'align' | 'style'> {
  message: string;
}

/** The error beside an input or a button. A screen reader speaks it as it appears. */
export function ErrorText({ message, ...textProps }: ErrorTextProps) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="danger" {...textProps}>
      {message}
    </Text>
  );
}
