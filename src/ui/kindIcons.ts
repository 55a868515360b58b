import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Video from 'lucide-react-native/icons/video';

export const kindIcons = { photo: Image, video: Video, pdf: FileText, note: NotebookPen };
