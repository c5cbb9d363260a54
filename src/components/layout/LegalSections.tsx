import {StyleSheet, View} from 'react-native';
import type {LegalSection} from '../../../domain/account/legalDocuments';
import {spacing} from '../../constants/theme';
import {Text} from './Text';

interface LegalSectionsProps {
  introduction: string;
  sections: LegalSection[];
}

export function LegalSections({introduction, sections}: LegalSectionsProps) {
  return (
    <View style={styles.sections}>
      <Text>{introduction}</Text>
      {sections.map(({heading, paragraphs}) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" variant="rowTitle">
            {heading}
          </Text>
          {paragraphs.map(paragraph => (
            <Text key={paragraph} color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: {gap: spacing.lg},
  section: {gap: spacing.sm},
});
