// Icons are imported by path, since the package's index would triple the bundle.
declare module '@tabler/icons-react-native/*' {
  const icon: import('react').ComponentType<{
    size?: number;
    color?: string;
    strokeWidth?: number;
  }>;
  export default icon;
}
