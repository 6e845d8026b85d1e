import { Screen } from '@/components/ui';

export default function SearchRoute() {
  return <Screen title="Search">{null}</Screen>;
}
