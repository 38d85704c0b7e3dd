// The package has types for its index only.
declare module 'lucide/dist/esm/icons/*' {
  import type { IconNode } from 'lucide';

  const shapes: IconNode;
  export default shapes;
}
