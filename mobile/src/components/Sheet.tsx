import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useId, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import type { SheetContent } from './SheetBody';
import { SheetStackContext } from './SheetHost';

function OpenSheet(content: SheetContent) {
  const id = useId();
  const navigation = use(NavigationContext);
  const stack = use(SheetStackContext);
  if (!stack) throw new Error('A Sheet needs a SheetHost above it');
  const { onClose } = content;
  const [renderError, setRenderError] = useState<Error>();

  useLayoutEffect(() => stack.show(id, content, setRenderError), [stack, id, content]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => stack.hide(id);
  }, [stack, id]);
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  // SheetHost renders outside the routes. Rethrowing here reaches the route's error boundary.
  if (renderError) throw renderError;
  return null;
}

/**
 * Closed or unmounted, it slides away showing its last content. That content is drawn by
 * `SheetHost`, so it sees the app's providers but not the screen's: hand it route params as props.
 */
export function Sheet({ open, ...content }: SheetContent & { open: boolean }) {
  return open ? <OpenSheet {...content} /> : null;
}
