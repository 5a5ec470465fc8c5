export { RatioRulesScreen as default } from '@/screens/ratios/ratio-rules-screen';
