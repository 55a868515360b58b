import Mail from 'lucide-react-native/icons/mail';
import Receipt from 'lucide-react-native/icons/receipt';
import Wrench from 'lucide-react-native/icons/wrench';

/** The icon of each category tone. */
export const categoryIcons = { rent: Receipt, repairs: Wrench, notices: Mail };
