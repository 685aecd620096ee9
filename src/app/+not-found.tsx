export { NotFoundScreen as default } from '@/components/error/not-found-screen';
