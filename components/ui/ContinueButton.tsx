import { Button, type ButtonProps } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { useLayoutMetrics } from './useLayoutMetrics';

/** A button that appears where the previous step's button was. */
export function ContinueButton(props: ButtonProps) {
  const { isShort } = useLayoutMetrics();
  return (
    <DoubleTapGuard>
      <Button isSmall={isShort} {...props} />
    </DoubleTapGuard>
  );
}
