import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '../ui/EmptyState';
import { layoutStyles } from '../ui/layout';
import { StackScreen } from '../ui/Screen';
import { BackupIllustration, type BackupIllustrationProps } from './BackupIllustration';

interface BackupStatusScreenProps extends BackupIllustrationProps {
  title: string;
  hint: string;
  footer: ReactNode;
  children?: ReactNode;
}

/** The layout of the start, result and error screens of an export or import. */
export function BackupStatusScreen({
  direction,
  status,
  title,
  hint,
  footer,
  children,
}: BackupStatusScreenProps) {
  return (
    <StackScreen title={direction === 'export' ? 'Export backup' : 'Import backup'} footer={footer}>
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
        <EmptyState
          illustration={<BackupIllustration direction={direction} status={status} />}
          title={title}
          hint={hint}
        />
        {children}
      </ScrollView>
    </StackScreen>
  );
}
