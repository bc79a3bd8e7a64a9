// What the web app, its worker and their libraries use that Chrome 85 or Safari 15 lacks.
import 'core-js/stable/array/at';
import 'core-js/stable/array/find-last';
import 'core-js/stable/array/find-last-index';
import 'core-js/stable/object/has-own';
import 'core-js/stable/string/at';
