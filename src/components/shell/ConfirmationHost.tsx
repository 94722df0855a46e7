import { useState, type ReactNode } from 'react';

import { ConfirmationContext, type ConfirmationOptions } from '../../hooks/useConfirmation';
import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function ConfirmationHost({ children }: { children: ReactNode }) {
  const [options, setOptions] = useState<ConfirmationOptions | null>(null);
  const closeSheet = () => setOptions(null);
  return (
    <ConfirmationContext value={setOptions}>
      {children}
      {options && (
        <Sheet
          title={options.title}
          onClose={closeSheet}
          footer={
            <>
              <Button
                label={options.cancelLabel ?? 'Cancel'}
                variant="secondary"
                onPress={closeSheet}
                style={layoutStyles.fill}
              />
              <Button
                label={options.confirmLabel}
                variant={options.isDestructive ? 'danger' : 'primary'}
                onPress={() => {
                  closeSheet();
                  options.onConfirm();
                }}
                style={layoutStyles.fill}
              />
            </>
          }
        >
          <Text color="textMuted">{options.message}</Text>
        </Sheet>
      )}
    </ConfirmationContext>
  );
}
