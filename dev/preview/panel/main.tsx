import {renderPage} from '../renderPage';
import {PreviewPage} from './PreviewPage';

renderPage(<PreviewPage />);
