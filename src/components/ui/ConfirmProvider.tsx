import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactNode,
} from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

interface ConfirmationRequest extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
  isConfirmed?: boolean;
}

const ConfirmContext = createContext<Confirm | undefined>(undefined);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<ConfirmationRequest>();
  const confirm = useCallback<Confirm>(
    confirmation =>
      new Promise(resolve => setRequest({ ...confirmation, resolve })),
    [],
  );

  function handleClose() {
    setRequest(undefined);
    request?.resolve(request.isConfirmed ?? false);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Sheet
          isOpen={request.isConfirmed === undefined}
          onClose={handleClose}
          title={request.title}
          footer={
            <>
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'danger' : 'primary'}
                onPress={() => setRequest({ ...request, isConfirmed: true })}
              />
              <Button
                label={request.cancelLabel ?? 'Cancel'}
                variant="secondary"
                onPress={() => setRequest({ ...request, isConfirmed: false })}
              />
            </>
          }
        >
          <Text color="textSecondary">{request.message}</Text>
        </Sheet>
      )}
    </ConfirmContext>
  );
}

/** Returns a function that asks a question in a sheet. Call it while no other sheet is open. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm requires a ConfirmProvider ancestor');
  }
  return confirm;
}
