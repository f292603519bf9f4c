// Nothing in the browser uses the gesture library.
export { Fragment as GestureRoot } from 'react';
