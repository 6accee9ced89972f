export { GatedLayout as default } from '@/components/gate/GatedLayout';
