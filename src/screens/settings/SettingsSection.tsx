import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ListGroup } from '@/components/ListCell';
import { SectionTitle } from '@/components/SectionTitle';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({
  title,
  children,
}: SettingsSectionProps): ReactElement {
  return (
    <View>
      <SectionTitle title={title} />
      <ListGroup>{children}</ListGroup>
    </View>
  );
}
