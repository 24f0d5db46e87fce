/** The page header's props, which every step shares. */
export interface ImportHeader {
  title: string;
  subtitle: string;
  onBack: () => void;
}
