import { ListingEditorScreen } from '@/components/editor/listing-editor-screen';

export default ListingEditorScreen;
