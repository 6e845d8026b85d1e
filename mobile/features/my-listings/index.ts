export { EditorScreen } from './editor/EditorScreen';
export { MyListingsScreen } from './MyListingsScreen';
