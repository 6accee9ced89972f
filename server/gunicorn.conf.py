"""gunicorn settings, loaded automatically when it starts in this directory."""

import logging
import multiprocessing
import os

from spellcomb.log_privacy import ROUTE_ENVIRON_KEY, redact_gunicorn_record

wsgi_app = "wsgi:app"
bind = f"0.0.0.0:{os.environ.get('PORT', 5050)}"
workers = int(os.environ.get("WEB_CONCURRENCY", multiprocessing.cpu_count()))
# A thread waits on at most one Flite process, so this also bounds concurrent synthesis.
threads = 4
control_socket_disable = True

accesslog = "-"
# Time, method, matched route, status, response bytes and duration.
access_log_format = f"%(t)s %(m)s %({{{ROUTE_ENVIRON_KEY}}}e)s %(s)s %(B)s %(M)sms"
logging.getLogger("gunicorn.error").addFilter(redact_gunicorn_record)
