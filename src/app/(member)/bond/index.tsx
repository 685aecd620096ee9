export { BondGuideScreen as default } from '@/components/bond/bond-guide-screen';
