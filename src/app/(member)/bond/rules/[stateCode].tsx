export { BondRuleEditorScreen as default } from '@/components/bond/bond-rule-editor-screen';
