import {Text} from './Text';

interface EmphasizedTextProps {
  text: string;
  /** A substring of `text`, such as a parameter of its translation. */
  emphasis: string;
}

/** Secondary text with a bold `emphasis`, whose position in `text` depends on the language. */
export function EmphasizedText({text, emphasis}: EmphasizedTextProps) {
  const startIndex = text.indexOf(emphasis);
  const endIndex = startIndex + emphasis.length;

  return (
    <Text color="textSecondary">
      {text.slice(0, startIndex)}
      <Text variant="bodyStrong">{emphasis}</Text>
      {text.slice(endIndex)}
    </Text>
  );
}
