// One import for each icon: Metro would bundle the whole set from the package's index.
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Leaf from 'lucide-react-native/icons/leaf';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Minus from 'lucide-react-native/icons/minus';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Venus from 'lucide-react-native/icons/venus';
import Wallet from 'lucide-react-native/icons/wallet';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';

export const icons = {
  add: Plus,
  alert: CircleAlert,
  back: ChevronLeft,
  bell: Bell,
  bellOff: BellOff,
  bill: Receipt,
  block: Ban,
  calendar: Calendar,
  calendarAdd: CalendarPlus,
  camera: Camera,
  chat: MessageCircle,
  check: Check,
  clock: Clock,
  close: X,
  collapse: ChevronUp,
  copy: Copy,
  delete: Trash,
  diet: Leaf,
  directions: Navigation,
  download: Download,
  edit: Pencil,
  expand: ChevronDown,
  external: ExternalLink,
  filters: SlidersHorizontal,
  flag: Flag,
  forward: ChevronRight,
  handOver: ArrowLeftRight,
  hide: EyeOff,
  home: House,
  info: Info,
  language: Languages,
  locate: LocateFixed,
  lock: Lock,
  mail: Mail,
  minus: Minus,
  offline: WifiOff,
  original: Sparkles,
  people: Users,
  person: UserRound,
  pin: MapPin,
  price: Wallet,
  repeat: Repeat,
  search: Search,
  send: SendHorizontal,
  share: Share,
  shield: ShieldCheck,
  show: Eye,
  signOut: LogOut,
  star: Star,
  tables: Utensils,
  trip: Plane,
  waiting: Hourglass,
  women: Venus,
};

export type IconName = keyof typeof icons;
