import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionTitle } from '../common/SectionTitle';

interface Props {
  title: string;
  text: string;
  children?: ReactNode;
}

export function TextCard({ title, text, children }: Props) {
  return (
    <Card>
      <View>
        <SectionTitle>{title}</SectionTitle>
        <AppText variant="small">{text}</AppText>
      </View>
      {children}
    </Card>
  );
}
